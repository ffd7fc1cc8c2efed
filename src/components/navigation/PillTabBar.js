import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { mergeClassNames } from '../../lib/classNames';
import { useColors } from '../../theme/useColors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { CountBadge } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

const BAR_HEIGHT = 68;
const BOTTOM_MARGIN = 8;

export const TAB_BAR_OVERLAY_HEIGHT = BAR_HEIGHT + BOTTOM_MARGIN;

function TabButton({ options: { title, tabBarIcon, tabBarBadge }, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role="tab"
      aria-label={
        tabBarBadge ? t('common.labelWithUnread', { label: title, count: tabBarBadge }) : title
      }
      aria-selected={isSelected}
      className={mergeClassNames(
        'min-w-[52px] grow items-center justify-center rounded-full px-1',
        isSelected && 'bg-accent',
      )}
      onPress={onPress}
    >
      <View>
        <Icon icon={tabBarIcon} color={color} size={22} />
        <View className="absolute -top-1.5 left-3.5">
          <CountBadge count={tabBarBadge} tone={isSelected ? 'inverse' : 'accent'} />
        </View>
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

/** A tab's `tabBarIcon` option is a lucide icon component. */
export function PillTabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View
      role="tablist"
      className="absolute left-3 right-3 flex-row rounded-full bg-surface p-1.5"
      style={{
        height: BAR_HEIGHT,
        bottom: insets.bottom + BOTTOM_MARGIN,
        boxShadow: `0 6px 22px ${colors.shadow}`,
      }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}
