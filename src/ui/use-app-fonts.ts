import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_600SemiBold } from '@expo-google-fonts/overpass/600SemiBold';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import { useFonts } from 'expo-font';
import { fontFamilies } from './tokens';

/** Returns true once text can be drawn. If loading fails, the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Overpass_400Regular,
    [fontFamilies.semiBold]: Overpass_600SemiBold,
    [fontFamilies.extraBold]: Overpass_800ExtraBold,
  });
  return isLoaded || error !== null;
}
