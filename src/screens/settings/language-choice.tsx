import { LANGUAGES, type Language } from '../../domain/countries';
import { OptimisticChoice } from '../../ui/optimistic-choice';
import { useLocalization } from '../shared/use-localization';
import { usePreferences } from './use-preferences';

/** Not translated, so that a driver can always find his own language. */
const LANGUAGE_NAMES: Record<Language, string> = { es: 'Español', en: 'English' };

export function LanguageChoice() {
  const { messages, language } = useLocalization();
  const { savePreferences } = usePreferences();
  return (
    <OptimisticChoice
      isLabelHidden
      label={messages.settings.language}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={language}
      onChange={(value) => savePreferences({ language: value })}
    />
  );
}
