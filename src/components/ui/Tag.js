import { View } from 'react-native';

import { useTone } from '../../theme/tones';
import { AppText } from './AppText';

const MAX_BADGE_COUNT = 99;

export function Tag({ label, tone = 'accentMuted' }) {
  const { backgroundColor, foreground } = useTone(tone);
  return (
    <View className="rounded-full px-2.5 py-1" style={{ backgroundColor }}>
      <AppText variant="caption" weight="semibold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({ count, tone = 'accent' }) {
  const { backgroundColor, foreground } = useTone(tone);
  if (!count) return null;
  return (
    <View
      className="min-h-5 min-w-5 items-center justify-center rounded-full px-1.5"
      style={{ backgroundColor }}
    >
      <AppText variant="caption" weight="bold" color={foreground} maxFontSizeMultiplier={1.3}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}
