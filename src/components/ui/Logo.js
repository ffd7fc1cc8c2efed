import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme/useColors';

export function Logo({ size }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={colors.accent} />
      <Path
        d="M16 50V32c0-9 9-12 16-20 7 8 16 11 16 20v18h-9V35c0-4-4-6-7-10-3 4-7 6-7 10v15z"
        fill={colors.onAccent}
      />
      <Circle cx={32} cy={45} r={3.5} fill={colors.onAccent} />
    </Svg>
  );
}
