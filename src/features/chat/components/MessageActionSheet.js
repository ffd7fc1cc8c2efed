import * as Clipboard from 'expo-clipboard';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import CopyIcon from 'lucide-react-native/icons/copy';
import FlagIcon from 'lucide-react-native/icons/flag';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../../api/errors';
import { useSession } from '../../../api/SessionProvider';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { ModalSheet } from '../../../components/ui/ModalSheet';
import { Notice } from '../../../components/ui/Notice';
import { formatDayAndTime } from '../../../lib/dates';
import { showSuccessToast } from '../../../lib/toasts';
import { openPhotoViewer } from '../../photos/components/PhotoGallery';
import { useChatClient } from '../ChatProvider';

export function MessageActionSheet({ message, onReport, onClose }) {
  const { t } = useTranslation();
  const { accountId } = useSession();
  const { outbox } = useChatClient();
  const { id, clientId, senderId, text, errorCode } = message;

  function getActionProps(action) {
    return {
      trailing: null,
      onPress() {
        onClose();
        action();
      },
    };
  }

  async function copyText() {
    await Clipboard.setStringAsync(text);
    showSuccessToast(t('chat.copied'));
  }

  return (
    <ModalSheet title={formatDayAndTime(message.createdAt)} onClose={onClose}>
      {errorCode && (
        <Notice tone="error" icon={CircleAlertIcon} message={translateError({ code: errorCode })} />
      )}
      {!id && !errorCode && <Notice icon={ClockIcon} message={t('chat.queuedHint')} />}
      <RowGroup>
        {errorCode && (
          <ListRow
            icon={RotateCwIcon}
            title={t('common.retry')}
            {...getActionProps(() => outbox.retryEntry(clientId))}
          />
        )}
        {text && <ListRow icon={CopyIcon} title={t('chat.copy')} {...getActionProps(copyText)} />}
        {id && !text && (
          <ListRow
            icon={ImageIcon}
            title={t('chat.viewPhoto')}
            {...getActionProps(() => openPhotoViewer([message.photoUrl]))}
          />
        )}
        {id && senderId !== accountId && (
          <ListRow
            icon={FlagIcon}
            title={t('safety.reportOrBlock')}
            {...getActionProps(onReport)}
          />
        )}
        {errorCode && (
          <ListRow
            icon={Trash2Icon}
            iconTone="error"
            titleColor="error"
            title={t('chat.discard')}
            {...getActionProps(() => outbox.removeEntry(clientId))}
          />
        )}
      </RowGroup>
    </ModalSheet>
  );
}
