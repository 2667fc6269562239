import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './tokens';

/** A coloured panel provides this, so that its children stay legible without knowing where they are. */
export const PanelColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const themeColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return useContext(PanelColorsContext) ?? themeColors;
}

const TONE_COLOR_NAMES = {
  default: 'text',
  secondary: 'secondaryText',
  action: 'action',
  onAction: 'onAction',
  positive: 'positive',
  negative: 'negative',
} as const;

export type Tone = keyof typeof TONE_COLOR_NAMES;

export function useToneColor(tone: Tone): string {
  return useColors()[TONE_COLOR_NAMES[tone]];
}
