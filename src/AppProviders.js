import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivityMonitor } from './api/connectivity';
import { SessionProvider } from './api/SessionProvider';
import { ConfirmationProvider } from './components/ui/ConfirmationProvider';
import { ToastOutlet } from './components/ui/ToastOutlet';
import { useRestoredLanguage } from './i18n/language';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';

function SplashScreenDismissal() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return null;
}

/** Renders nothing, behind the splash screen, until fonts, language and session are loaded. */
export function AppProviders({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLanguageRestored = useRestoredLanguage();
  useConnectivityMonitor();

  if (!isLanguageRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SessionProvider>
          <ThemeProvider overlay={<ToastOutlet />}>
            <ConfirmationProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ConfirmationProvider>
          </ThemeProvider>
          <SplashScreenDismissal />
        </SessionProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
