import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { createContext, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../api/connectivity';
import tokens from '../../theme/tokens.json';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Height of whatever floats over the bottom of a screen, such as the tab bar. */
export const BottomOverlayContext = createContext(0);

const ScrollViewContext = createContext(null);

const FOOTER_HEIGHT = tokens.size.control + 2 * tokens.size.gap;
// Keeps a field's error message visible below the focused input.
const FOCUSED_INPUT_MARGIN = 48;

/** Padding that keeps the end of scrolling content clear of the home indicator and tab bar. */
export function useBottomPadding() {
  return useSafeAreaInsets().bottom + useContext(BottomOverlayContext) + tokens.size.pageMargin;
}

/** Returns a function that scrolls the enclosing `ScrollContent`, if there is one, to a view. */
export function useScrollToView() {
  const scrollViewRef = useContext(ScrollViewContext);
  return function scrollToView(view) {
    const scrollView = scrollViewRef?.current;
    if (!scrollView) return;
    view?.measureLayout(scrollView.getInnerViewRef(), (_x, y) => scrollView.scrollTo({ y }));
  };
}

function OfflineBanner({ message }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="mx-4 mb-3 flex-row items-center gap-2 rounded-field bg-textPrimary px-4 py-2"
    >
      <Icon icon={WifiOffIcon} color="background" size={18} />
      <AppText variant="label" color="background" className="flex-1">
        {message ?? t('common.offlineBanner')}
      </AppText>
    </View>
  );
}

/** `toolbar` stays under the header while the content scrolls. */
export function Screen({ header, toolbar, offlineMessage, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(insets.top, 8) }}>
      {header}
      <OfflineBanner message={offlineMessage} />
      {toolbar && <View className="gap-3 px-4 pb-3">{toolbar}</View>}
      {children}
    </View>
  );
}

export function FooterBar({ children }) {
  return (
    <View
      className="gap-2 bg-background px-4 pt-3"
      style={{ paddingBottom: useSafeAreaInsets().bottom + tokens.size.gap }}
    >
      {children}
    </View>
  );
}

export function StickyFooter({ children }) {
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      <FooterBar>{children}</FooterBar>
    </KeyboardStickyView>
  );
}

/** Scrolling content, with an optional `footer` that stays above the keyboard. */
export function ScrollContent({ footer, refreshControl, onScroll, children }) {
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef(null);
  const { pageMargin, gap } = tokens.size;
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(footer ? FOOTER_HEIGHT : 0) + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          gap,
          paddingHorizontal: pageMargin,
          paddingBottom: footer ? gap : bottomPadding,
        }}
      >
        <ScrollViewContext value={scrollViewRef}>{children}</ScrollViewContext>
      </KeyboardAwareScrollView>
      {footer && <StickyFooter>{footer}</StickyFooter>}
    </>
  );
}

export function ScrollScreen({ header, toolbar, ...contentProps }) {
  return (
    <Screen header={header} toolbar={toolbar}>
      <ScrollContent {...contentProps} />
    </Screen>
  );
}
