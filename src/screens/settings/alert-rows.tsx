import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { SwitchRow } from '../../ui/switch-row';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { usePreferences } from './use-preferences';

export function AlertRows() {
  const labels = useLocalization().messages.settings;
  const { settings } = useServices();
  const runWrite = useWrite();
  const vehicles = useServiceData(() => settings.listVehicles(), []);
  const { preferences, savePreferences } = usePreferences();
  const { isVoiceEnabled, isVibrationEnabled } = preferences;

  return (
    <>
      {vehicles.map(({ type }) => (
        <SwitchRow
          key={type}
          icon={Volume2}
          title={labels.voice[type]}
          subtitle={labels.voiceHint}
          value={isVoiceEnabled[type]}
          onChange={(isEnabled) => runWrite(() => settings.saveVoiceEnabled(type, isEnabled))}
        />
      ))}
      <SwitchRow
        icon={Vibrate}
        title={labels.vibration}
        subtitle={labels.vibrationHint}
        value={isVibrationEnabled}
        onChange={(isEnabled) => savePreferences({ isVibrationEnabled: isEnabled })}
      />
    </>
  );
}
