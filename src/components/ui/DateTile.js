import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../lib/dates';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The day and month of an event, or a megaphone for an announcement. */
export function DateTile({ timestamp }) {
  const { t } = useTranslation();
  return (
    <View className="h-14 w-[52px] items-center justify-center rounded-field bg-surfaceMuted">
      {timestamp ? (
        <>
          <AppText variant="heading" allowFontScaling={false}>
            {formatDate(timestamp, 'd')}
          </AppText>
          <AppText variant="caption" weight="semibold" allowFontScaling={false} className="-mt-0.5">
            {formatDate(timestamp, t('dates.shortMonthPattern'))}
          </AppText>
        </>
      ) : (
        <Icon icon={MegaphoneIcon} color="accentText" />
      )}
    </View>
  );
}
