import { ScrollView, View } from 'react-native';

import { i18n } from '../../i18n';
import { useTone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CountBadge } from './Tag';
import { Touchable } from './Touchable';

export function Chip({
  label,
  icon,
  trailingIcon,
  badgeCount,
  isSelected = false,
  tone = 'muted',
  role = 'button',
  ...touchableProps
}) {
  const { backgroundColor, foreground } = useTone(isSelected ? 'inverse' : tone);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="min-h-touch max-w-full flex-row items-center gap-1.5 rounded-full px-4 py-1"
      style={{ backgroundColor }}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={foreground} size={17} />}
      <AppText variant="label" color={foreground} className="shrink">
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={16} />}
    </Touchable>
  );
}

/** One horizontally scrolling line that extends to the screen edges. */
export function ChipScroller({ children }) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipGroup({ children }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** Single choice among `options`, each `{value, label}` with optional chip props. */
export function ChoiceChips({ options, value, onChange }) {
  return options.map(({ value: optionValue, ...chipProps }) => (
    <Chip
      key={chipProps.label}
      role="radio"
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
      {...chipProps}
    />
  ));
}

/** Builds options whose labels are the translations `${keyPrefix}.${value}`. */
export function translateOptions(values, keyPrefix) {
  return values.map((value) => ({ value, label: i18n.t(`${keyPrefix}.${value}`) }));
}

/** Adds a first option, "All", whose value is undefined. */
export function translateFilterOptions(values, keyPrefix) {
  return [{ label: i18n.t('common.all') }, ...translateOptions(values, keyPrefix)];
}
