import { Children } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { mergeClassNames } from '../../lib/classNames';
import { useTone } from '../../theme/tones';
import { useColors } from '../../theme/useColors';
import { AppText } from './AppText';
import { Icon, IconCircle } from './Icon';
import { Touchable } from './Touchable';

export function Button({
  label,
  icon,
  tone = 'accent',
  isLoading = false,
  disabled,
  className,
  ...touchableProps
}) {
  const { backgroundColor, foreground } = useTone(tone);
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading || undefined}
      className={mergeClassNames(
        'min-h-control flex-row items-center justify-center gap-2 rounded-full px-5 py-2',
        disabled && 'opacity-50',
        className,
      )}
      style={{ backgroundColor }}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <AppText weight="bold" color={foreground} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((button) => (
        <View key={button.key} className="min-w-[47%] max-w-full grow">
          {button}
        </View>
      ))}
    </View>
  );
}

export function IconButton({ label, icon, tone = 'surface', size, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      className={touchableProps.disabled && 'opacity-40'}
      {...touchableProps}
    >
      <IconCircle icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}

export function TextButton({
  label,
  variant = 'body',
  color = 'accentText',
  className,
  ...touchableProps
}) {
  return (
    <Touchable
      className={mergeClassNames('min-h-touch min-w-11 justify-center', className)}
      {...touchableProps}
    >
      <AppText variant={variant} weight="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
