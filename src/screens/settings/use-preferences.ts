import type { SettingsService } from '../../services/settings';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

type PreferenceChanges = Parameters<SettingsService['savePreferences']>[0];

export function usePreferences() {
  const { settings } = useServices();
  const runWrite = useWrite();
  return {
    preferences: useServiceData(settings.getPreferences, []),
    savePreferences: (changes: PreferenceChanges) => runWrite(() => settings.savePreferences(changes)),
  };
}
