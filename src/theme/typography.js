import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_300Light } from '@expo-google-fonts/noto-sans-devanagari/300Light';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

import { hasDevanagari } from '../lib/text';
import tokens from './tokens.json';

// Vowel signs extend above and below the line.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.55;

export const FONT_ASSETS = {
  'latin-light': Inter_300Light,
  'latin-regular': Inter_400Regular,
  'latin-semibold': Inter_600SemiBold,
  'latin-bold': Inter_700Bold,
  'devanagari-light': NotoSansDevanagari_300Light,
  'devanagari-regular': NotoSansDevanagari_400Regular,
  'devanagari-semibold': NotoSansDevanagari_600SemiBold,
  'devanagari-bold': NotoSansDevanagari_700Bold,
};

/** The font follows the script of `text`, since Hindi names also appear in the English interface. */
export function getFontFamily(text, weight = 'regular') {
  return `${hasDevanagari(text) ? 'devanagari' : 'latin'}-${weight}`;
}

export function getTextStyle(text, variant, weight = tokens.text[variant].weight) {
  const {
    fontSize,
    devanagariFontSize = fontSize,
    lineHeight,
    letterSpacing,
    textTransform,
  } = tokens.text[variant];
  const fontFamily = getFontFamily(text, weight);
  if (!hasDevanagari(text)) {
    return { fontFamily, fontSize, lineHeight, letterSpacing, textTransform };
  }
  return {
    fontFamily,
    fontSize: devanagariFontSize,
    lineHeight: Math.ceil(devanagariFontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
  };
}
