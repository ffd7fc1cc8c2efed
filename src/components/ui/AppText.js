import { Children } from 'react';
import { Text } from 'react-native';

import tokens from '../../theme/tokens.json';
import { getTextStyle } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

/** `variant` is a key of `tokens.text`; `color` is a color token name. */
export function AppText({ variant = 'body', weight, color, style, children, ...textProps }) {
  const colors = useColors();
  const { color: defaultColor = 'textPrimary', maxScale = 2 } = tokens.text[variant];
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[getTextStyle(text, variant, weight), { color: colors[color ?? defaultColor] }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
