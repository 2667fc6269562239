import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { useVehicleForm, VehicleFields } from './vehicle-form';

export function VehicleScreen({ navigation, route }: ScreenProps<'Vehicle'>) {
  const { type } = route.params;
  const { common, onboarding } = useLocalization().messages;
  const text = onboarding.vehicle;
  const { settings } = useServices();
  const runWrite = useWrite();
  const form = useVehicleForm(type);

  const saveVehicle = form.handleSubmit(({ kmPerLitre, fuelType }) => {
    if (!runWrite(() => settings.saveVehicle({ type, kmPerLitre, fuelType }), text.saved)) return;
    if (settings.findFuelPrice(fuelType)) navigation.goBack();
    else navigation.replace('FuelPrice', { fuelType });
  });

  return (
    <Screen title={common.vehicleTypes[type]} footer={<Button label={common.save} onPress={saveVehicle} />}>
      <VehicleFields form={form} type={type} onSubmit={saveVehicle} />
      <Text variant="caption" tone="secondary">
        {text.pastTripsUnchanged}
      </Text>
    </Screen>
  );
}
