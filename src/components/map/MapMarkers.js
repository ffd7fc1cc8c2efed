import { View } from 'react-native';

import { formatNumber } from '../../i18n';
import { mergeClassNames } from '../../lib/classNames';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/Icon';

export function CountMarker({ count }) {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center rounded-full border-[3px] border-surface bg-textPrimary px-1.5',
        count < 10 ? 'h-11 min-w-11' : 'h-[52px] min-w-[52px]',
      )}
    >
      <AppText weight="bold" color="background" allowFontScaling={false}>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

export function IconMarker({ icon }) {
  return (
    <View className="rounded-full border-[3px] border-surface">
      <IconCircle icon={icon} tone="accent" size={38} />
    </View>
  );
}

/** The halo is wider than a `CountMarker`, so it stays visible under one. */
export function OwnPositionMarker() {
  return (
    <View className="h-20 w-20 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-ownPosition opacity-30" />
      <View className="h-5 w-5 rounded-full border-[3px] border-surface bg-ownPosition" />
    </View>
  );
}
