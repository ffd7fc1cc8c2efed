import { useColorScheme } from 'react-native';

import tokens from './tokens.json';

export function useIsDarkTheme() {
  return useColorScheme() === 'dark';
}

export function useColors() {
  return useIsDarkTheme() ? tokens.colors.dark : tokens.colors.light;
}
