import Smartphone from 'lucide-react-native/icons/smartphone';
import { COUNTRY_CODES, LANGUAGES } from '../../../src/domain/countries';
import { updateSettings } from '../../phone/phone-state';
import { resetPhone } from '../../phone/phone-storage';
import { RadioGroup, Switch } from '../controls';
import { usePanelMessages, usePhone, usePhoneState } from '../phone-context';
import { Section } from './section';

const LANGUAGE_NAMES = { es: 'Español', en: 'English' };

export function DeviceSection() {
  const { store, showScreen } = usePhone();
  const { device, checkout } = usePanelMessages();
  const settings = usePhoneState((state) => state.settings);
  const isLocked = usePhoneState(({ screen }) => screen.type === 'locked');
  const hasLocalPayments = usePhoneState(({ settlePayments }) => settlePayments !== null);
  return (
    <Section icon={Smartphone} heading={device.heading}>
      <RadioGroup
        label={device.region}
        values={COUNTRY_CODES}
        valueLabels={device.regions}
        selectedValue={settings.region}
        onChange={(region) => updateSettings(store, { region })}
      />
      <RadioGroup
        label={device.language}
        values={LANGUAGES}
        valueLabels={LANGUAGE_NAMES}
        selectedValue={settings.language}
        onChange={(language) => updateSettings(store, { language })}
      />
      <Switch
        label={device.offline}
        isOn={settings.isOffline}
        onChange={(isOffline) => updateSettings(store, { isOffline })}
      />
      <Switch
        label={device.locked}
        isOn={isLocked}
        onChange={(isOn) => showScreen({ type: isOn ? 'locked' : 'app' })}
      />
      <div className="row button-row">
        {hasLocalPayments && (
          <button type="button" className="button" onClick={() => showScreen({ type: 'localCheckout' })}>
            {checkout.title}
          </button>
        )}
        <button type="button" className="button" onClick={() => confirm(device.confirmReset) && resetPhone()}>
          {device.reset}
        </button>
      </div>
    </Section>
  );
}
