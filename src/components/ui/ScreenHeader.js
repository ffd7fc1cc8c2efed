import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { navigateBack } from '../../lib/navigation';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { IconCircle } from './Icon';
import { Logo } from './Logo';

const NARROW_SCREEN_WIDTH = 360;

function useIsNarrowScreen() {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}

export function HeaderBar({ children }) {
  return <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">{children}</View>;
}

export function BackButton({ onPress = navigateBack }) {
  const { t } = useTranslation();
  return <IconButton label={t('common.back')} icon={ChevronLeftIcon} onPress={onPress} />;
}

/** A tab's header has an `icon`; any other header has a back button. Children are its actions. */
export function ScreenHeader({ overline, title, icon, onBack, children }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <HeaderBar>
      {icon ? <IconCircle icon={icon} tone="accent" /> : <BackButton onPress={onBack} />}
      <View className="flex-1">
        {Boolean(overline) && (
          <AppText variant="overline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {overline}
          </AppText>
        )}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}

export function BrandHeader({ children }) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <Logo size={36} />
      <AppText variant="heading" className="flex-1" maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </AppText>
      {children}
    </HeaderBar>
  );
}

/** A bold line over a light line. */
export function Headline({ overline, title, subtitle }) {
  const variant = useIsNarrowScreen() ? 'title' : 'display';
  return (
    <View className="px-1">
      {Boolean(overline) && <AppText variant="overline">{overline}</AppText>}
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      <AppText variant={variant} weight="light">
        {subtitle}
      </AppText>
    </View>
  );
}

/** The title of a detail screen, inside its scrolling content. */
export function ContentTitle({ overline, title }) {
  return (
    <View className="px-1">
      <AppText variant="overline">{overline}</AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
}
