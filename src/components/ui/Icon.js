import { View } from 'react-native';

import tokens from '../../theme/tokens.json';
import { useTone } from '../../theme/tones';
import { useColors } from '../../theme/useColors';

export function Icon({ icon: Glyph, color = 'textPrimary', size = 20 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

export function IconCircle({ icon, tone = 'muted', size = tokens.size.avatar }) {
  const { backgroundColor, foreground } = useTone(tone);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon icon={icon} color={foreground} size={Math.max(16, Math.round(size * 0.44))} />
    </View>
  );
}
