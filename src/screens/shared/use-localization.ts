import { createContext } from 'react';
import type { Localization } from '../../i18n/localization';
import { useRequiredContext } from './use-required-context';

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}
