import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './Icon';

/** An empty, error or result state. `action` holds the props of the button for the next step. */
export function StatusMessage({ icon, tone = 'accentMuted', title, message, action, isCompact }) {
  return (
    <View className={mergeClassNames('items-center gap-2 px-5', isCompact ? 'py-3' : 'py-14')}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 84} />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" className="text-center">
          {message}
        </AppText>
      )}
      {action && <Button className="mt-2" {...action} />}
    </View>
  );
}

export function NoResultsMessage({ onClear }) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon={SearchXIcon}
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      action={{ label: t('states.clearFilters'), onPress: onClear }}
    />
  );
}
