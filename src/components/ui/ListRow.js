import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { mergeClassNames } from '../../lib/classNames';
import { useColors } from '../../theme/useColors';
import { AppText } from './AppText';
import { Icon, IconCircle } from './Icon';
import { Touchable } from './Touchable';

export function RowDivider({ isInset = true }) {
  return (
    <View className="bg-surface">
      <View className={mergeClassNames('h-px bg-surfaceMuted', isInset ? 'ml-[76px]' : 'ml-4')} />
    </View>
  );
}

/** Rows in one card. `isInset` aligns the dividers with text that follows an icon or avatar. */
export function RowGroup({ isInset, children }) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider isInset={isInset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** `subtitle` is one line or an array of lines. */
export function RowText({ title, titleColor, subtitle, subtitleLineCount }) {
  return (
    <View className="flex-1">
      <AppText weight="semibold" color={titleColor} numberOfLines={4}>
        {title}
      </AppText>
      {[subtitle]
        .flat()
        .filter(Boolean)
        .map((line, index) => (
          <AppText key={index} variant="secondary" numberOfLines={subtitleLineCount}>
            {line}
          </AppText>
        ))}
    </View>
  );
}

/** `trailing` replaces the chevron of a pressable row. `action` is a separate control beside it. */
export function ListRow({
  icon,
  iconTone,
  leading,
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  value,
  trailing,
  action,
  onPress,
  ...touchableProps
}) {
  const className = 'min-h-control flex-1 flex-row items-center gap-3.5 px-4 py-3';
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={iconTone} /> : leading}
      <RowText
        title={title}
        titleColor={titleColor}
        subtitle={subtitle}
        subtitleLineCount={subtitleLineCount}
      />
      {Boolean(value) && (
        <AppText variant="secondary" className="max-w-[40%] text-right">
          {value}
        </AppText>
      )}
      {trailing === undefined && onPress && !action ? (
        <Icon icon={ChevronRightIcon} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable className={className} onPress={onPress} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible className={className}>
          {content}
        </View>
      )}
      {action && <View className="flex-row items-center gap-1 pr-4">{action}</View>}
    </View>
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        // The whole row is the control, so the switch only displays the state.
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            color={colors.switchThumb}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.border, true: colors.accent }}
            ios_backgroundColor={colors.border}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

export function SelectionMark({ isSelected }) {
  if (isSelected) return <IconCircle icon={CheckIcon} tone="accent" size={28} />;
  return <View className="h-7 w-7 rounded-full bg-surfaceMuted" />;
}

export function OptionRow({ isSelected, role = 'radio', ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
