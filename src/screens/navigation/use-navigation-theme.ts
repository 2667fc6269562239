import { DefaultTheme, type Theme } from '@react-navigation/native';
import { darkColors } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: colors === darkColors,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.action,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.hairline,
      notification: colors.caution,
    },
  };
}
