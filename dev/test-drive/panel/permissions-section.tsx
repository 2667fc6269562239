import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { updatePermissions } from '../../phone/permissions';
import { PROMPTED_PERMISSIONS } from '../../phone/phone-settings';
import { RadioGroup } from '../controls';
import { usePanelMessages, usePhone, usePhoneState } from '../phone-context';
import { Section } from './section';

export function PermissionsSection() {
  const { store } = usePhone();
  const { heading, names, values } = usePanelMessages().permissions;
  const permissions = usePhoneState(({ settings }) => settings.permissions);
  return (
    <Section icon={ShieldCheck} heading={heading}>
      <RadioGroup
        label={names.overlay}
        values={['unsupported', 'granted', 'denied']}
        valueLabels={values}
        selectedValue={permissions.overlay}
        onChange={(overlay) => updatePermissions(store, { overlay })}
      />
      {PROMPTED_PERMISSIONS.map((permission) => (
        <RadioGroup
          key={permission}
          label={names[permission]}
          values={['ask', 'granted', 'denied']}
          valueLabels={values}
          selectedValue={permissions[permission]}
          onChange={(answer) => updatePermissions(store, { [permission]: answer })}
        />
      ))}
    </Section>
  );
}
