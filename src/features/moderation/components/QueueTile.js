import { router } from 'expo-router';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { formatNumber } from '../../../i18n';
import { mergeClassNames } from '../../../lib/classNames';

export function QueueTile({ count, label, href }) {
  return (
    <Card
      className={mergeClassNames('flex-1 justify-between', count > 0 && 'bg-accentMuted')}
      onPress={() => router.push(href)}
    >
      <View className="flex-row items-center justify-between">
        <AppText variant="display">{formatNumber(count)}</AppText>
        <Icon icon={ArrowUpRightIcon} />
      </View>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}
