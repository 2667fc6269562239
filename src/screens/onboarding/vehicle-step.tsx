import { useState } from 'react';
import { SingleChoice } from '../../ui/single-choice';
import type { ScreenProps } from '../navigation/routes';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { useVehicleOptions } from '../vehicle/use-vehicle-options';
import { useVehicleForm, VehicleFields } from '../vehicle/vehicle-form';
import { OnboardingStep } from './onboarding-step';

export function VehicleStep({ navigation }: ScreenProps<'OnboardingVehicle'>) {
  const text = useLocalization().messages.onboarding.vehicle;
  const { settings } = useServices();
  const runWrite = useWrite();
  const vehicleOptions = useVehicleOptions();
  const [type, setType] = useState(() => settings.getPreferences().vehicleType);
  const form = useVehicleForm(type);

  const saveVehicle = form.handleSubmit((values) => {
    if (!runWrite(() => settings.saveVehicle({ type, ...values }))) return;
    navigation.navigate('FuelPrice', { fuelType: values.fuelType });
  });

  return (
    <OnboardingStep name="vehicle" onContinue={saveVehicle}>
      <SingleChoice label={text.type} options={vehicleOptions} value={type} onChange={setType} />
      <VehicleFields form={form} type={type} onSubmit={saveVehicle} />
    </OnboardingStep>
  );
}
