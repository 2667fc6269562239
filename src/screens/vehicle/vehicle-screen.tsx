import { StackActions, useNavigation } from '@react-navigation/native';
import type { VehicleType } from '../../domain/vehicle';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { useVehicleForm, VehicleFields } from './vehicle-form';

export function VehicleScreen({ route }: ScreenProps<'Vehicle'>) {
  const { type } = route.params;
  const { common } = useLocalization().messages;
  return (
    <RouteFrame title={common.vehicleTypes[type]}>
      <VehicleEditor type={type} />
    </RouteFrame>
  );
}

function VehicleEditor({ type }: { type: VehicleType }) {
  const navigation = useNavigation();
  const { common, onboarding } = useLocalization().messages;
  const text = onboarding.vehicle;
  const { settings } = useServices();
  const runWrite = useWrite();
  const form = useVehicleForm(type);

  const saveVehicle = form.handleSubmit(({ kmPerLitre, fuelType }) => {
    if (!runWrite(() => settings.saveVehicle({ type, kmPerLitre, fuelType }), text.saved)) return;
    if (settings.findFuelPrice(fuelType)) navigation.goBack();
    else navigation.dispatch(StackActions.replace('FuelPrice', { fuelType }));
  });

  return (
    <ScreenBody footer={<Button label={common.save} onPress={saveVehicle} />}>
      <VehicleFields form={form} type={type} onSubmit={saveVehicle} />
      <Text variant="caption" tone="secondary">
        {text.pastTripsUnchanged}
      </Text>
    </ScreenBody>
  );
}
