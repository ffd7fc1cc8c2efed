import { useColors } from './useColors';

/** Pairs of color tokens whose contrast ratio is at least 4.5 in both themes. */
export const TONES = {
  accent: { background: 'accent', foreground: 'onAccent' },
  accentMuted: { background: 'accentMuted', foreground: 'accentText' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  inverse: { background: 'textPrimary', foreground: 'background' },
  success: { background: 'successMuted', foreground: 'success' },
  error: { background: 'errorMuted', foreground: 'error' },
};

/** Returns the background as a color value and the foreground as a token name. */
export function useTone(tone) {
  const { background, foreground } = TONES[tone];
  return { backgroundColor: useColors()[background], foreground };
}
