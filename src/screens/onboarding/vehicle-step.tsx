import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { SingleChoice } from '../../ui/single-choice';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { useVehicleOptions } from '../vehicle/use-vehicle-options';
import { useVehicleForm, VehicleFields } from '../vehicle/vehicle-form';
import { useStepLabel } from './onboarding-step';

export function VehicleStep() {
  const { title } = useLocalization().messages.onboarding.vehicle;
  const stepLabel = useStepLabel('vehicle');
  return (
    <RouteFrame title={title} subtitle={stepLabel}>
      <FirstVehicleForm />
    </RouteFrame>
  );
}

function FirstVehicleForm() {
  const navigation = useNavigation();
  const { common, onboarding } = useLocalization().messages;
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
    <ScreenBody footer={<Button label={common.continue} onPress={saveVehicle} />}>
      <SingleChoice
        label={onboarding.vehicle.type}
        options={vehicleOptions}
        value={type}
        onChange={setType}
      />
      <VehicleFields form={form} type={type} onSubmit={saveVehicle} />
    </ScreenBody>
  );
}
