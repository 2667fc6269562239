import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_600SemiBold } from '@expo-google-fonts/overpass/600SemiBold';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import { bubblePalette, type Colors, darkColors, lightColors } from '../../src/ui/tokens';

/** On the web, Metro resolves each font asset to its URL. */
const FONT_URLS_BY_WEIGHT = {
  400: Overpass_400Regular,
  600: Overpass_600SemiBold,
  800: Overpass_800ExtraBold,
};

/** Overpass sits high in its line, and these metrics centre it. */
const FONT_METRICS = { ascentOverride: '98%', descentOverride: '28%' };

/** Hands the app's fonts and colours to the test drive's stylesheets. */
export function applyTheme(): void {
  const { style } = document.documentElement;
  for (const name of Object.keys(lightColors) as (keyof Colors)[]) {
    style.setProperty(`--${name}`, `light-dark(${lightColors[name]}, ${darkColors[name]})`);
  }
  for (const [name, color] of Object.entries(bubblePalette)) style.setProperty(`--bubble-${name}`, color);
  for (const [weight, url] of Object.entries(FONT_URLS_BY_WEIGHT)) {
    document.fonts.add(new FontFace('Overpass', `url("${url}")`, { weight, ...FONT_METRICS }));
  }
}
