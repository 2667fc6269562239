import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './tokens';

/** Provided by the app, and again by each coloured panel, so that its children stay legible. */
export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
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
