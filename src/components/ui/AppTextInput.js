import { TextInput } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import tokens from '../../theme/tokens.json';
import { getFontFamily } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

export function AppTextInput({ value, placeholder = '', className, ...inputProps }) {
  const colors = useColors();
  return (
    <TextInput
      value={value}
      placeholder={placeholder}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      maxFontSizeMultiplier={2}
      className={mergeClassNames('min-w-0 flex-1 self-stretch py-2 text-textPrimary', className)}
      style={{
        fontFamily: getFontFamily(value || placeholder),
        fontSize: tokens.text.body.fontSize,
        outlineStyle: 'solid',
        outlineWidth: 0,
      }}
      {...inputProps}
    />
  );
}
