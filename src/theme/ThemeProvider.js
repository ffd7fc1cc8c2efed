import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import tokens from './tokens.json';
import { useIsDarkTheme } from './useColors';

function createThemes(colors, paperTheme, navigationTheme) {
  return {
    variables: vars(
      Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])),
    ),
    paper: {
      ...paperTheme,
      colors: {
        ...paperTheme.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        surface: colors.surface,
        onSurface: colors.textPrimary,
        surfaceVariant: colors.surfaceMuted,
        onSurfaceVariant: colors.textSecondary,
        error: colors.error,
        // Matches the backdrop of the bottom sheets.
        backdrop: 'rgba(0, 0, 0, 0.5)',
        elevation: {
          ...paperTheme.colors.elevation,
          level2: colors.surface,
        },
      },
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background: colors.background },
    },
  };
}

const LIGHT_THEMES = createThemes(tokens.colors.light, MD3LightTheme, DefaultTheme);
const DARK_THEMES = createThemes(tokens.colors.dark, MD3DarkTheme, DarkTheme);

/** `overlay` is drawn above Paper's dialogs and menus. */
export function ThemeProvider({ children, overlay }) {
  const themes = useIsDarkTheme() ? DARK_THEMES : LIGHT_THEMES;
  return (
    <View style={themes.variables} className="flex-1 bg-background">
      <StatusBar style="auto" />
      <NavigationThemeProvider value={themes.navigation}>
        <PaperProvider theme={themes.paper}>{children}</PaperProvider>
      </NavigationThemeProvider>
      {overlay}
    </View>
  );
}
