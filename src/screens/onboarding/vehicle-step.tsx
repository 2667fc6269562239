import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SingleChoice } from '../../ui/single-choice';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { useVehicleOptions } from '../vehicle/use-vehicle-options';
import { useVehicleForm, VehicleFields } from '../vehicle/vehicle-form';
import { StepBody, StepFrame } from './onboarding-step';

export function VehicleStep() {
  return (
    <StepFrame name="vehicle">
      <FirstVehicleForm />
    </StepFrame>
  );
}

function FirstVehicleForm() {
  const navigation = useNavigation();
  const { onboarding } = useLocalization().messages;
  const { settings } = useServices();
  const runWrite = useWrite();
  const vehicleOptions = useVehicleOptions();
  const [type, setType] = useState(() => settings.getPreferences().vehicleType);
  const form = useVehicleForm(type);

  const saveVehicle = form.handleSubmit((values) => {
    if (!runWrite(() => settings.saveVehicle({ type, ...values }))) return;
    navigation.navigate('FuelPrice', { fuelType: values.fuelType, isOnboardingStep: true });
  });

  return (
    <StepBody onContinue={saveVehicle}>
      <SingleChoice
        label={onboarding.vehicle.type}
        options={vehicleOptions}
        value={type}
        onChange={setType}
      />
      <VehicleFields form={form} type={type} onSubmit={saveVehicle} />
    </StepBody>
  );
}
