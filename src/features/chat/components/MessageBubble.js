import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { Touchable } from '../../../components/ui/Touchable';
import { mergeClassNames } from '../../../lib/classNames';
import { formatDay, formatTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { useTone } from '../../../theme/tones';
import { openPhotoViewer } from '../../photos/components/PhotoGallery';

const STATUS_ICONS = {
  queued: ClockIcon,
  sent: CheckIcon,
  read: CheckCheckIcon,
  failed: CircleAlertIcon,
};

function MessageFooter({ message, status, color }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-end gap-1 px-1">
      <AppText variant="caption" color={color}>
        {message.id ? formatTime(message.createdAt) : t(`chat.statuses.${status}`)}
      </AppText>
      {status && <Icon icon={STATUS_ICONS[status]} color={color} size={15} />}
    </View>
  );
}

/** `message` is a stored message or an outbox entry. Only an own message has a `status`. */
export const MessageBubble = memo(function MessageBubble({
  message,
  status,
  startsDay,
  onOpenActions,
}) {
  const { t } = useTranslation();
  const tone = status === 'failed' ? 'error' : status ? 'inverse' : 'surface';
  const { backgroundColor, foreground } = useTone(tone);
  const { id, text, photoUrl, photoUri, createdAt } = message;
  const openActions = () => onOpenActions(message);
  return (
    <View className="pt-2.5">
      {startsDay && (
        <AppText variant="caption" weight="semibold" className="pb-2.5 pt-2 text-center">
          {formatDay(createdAt)}
        </AppText>
      )}
      <Touchable
        aria-label={joinDetails(
          text ?? t('photos.photo'),
          formatTime(createdAt),
          status && t(`chat.statuses.${status}`),
        )}
        className={mergeClassNames(
          'max-w-[80%] gap-1 rounded-[20px]',
          status ? 'self-end rounded-br-md' : 'self-start rounded-bl-md',
          text ? 'px-3.5 py-2.5' : 'p-1 pb-2',
        )}
        style={{ backgroundColor }}
        onPress={id && photoUrl ? () => openPhotoViewer([photoUrl]) : openActions}
        onLongPress={openActions}
      >
        {text ? (
          <AppText color={foreground}>{text}</AppText>
        ) : (
          <View className="h-40 w-56 overflow-hidden rounded-2xl bg-surfaceMuted">
            <Photo url={photoUrl} uri={photoUri} size="preview" />
          </View>
        )}
        <MessageFooter
          message={message}
          status={status}
          color={status ? foreground : 'textSecondary'}
        />
      </Touchable>
    </View>
  );
});
