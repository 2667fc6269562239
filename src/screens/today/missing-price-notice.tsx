import { useNavigation } from '@react-navigation/native';
import type { VehicleType } from '../../domain/vehicle';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

/** Appears when the vehicle was changed to a fuel without a price, so that the plan still uses its old rate. */
export function MissingPriceNotice({ vehicleType }: { vehicleType: VehicleType }) {
  const { navigate } = useNavigation();
  const { country, messages } = useLocalization();
  const text = messages.today.missingPrice;
  const fuelType = useServiceData(
    ({ settings }) =>
      settings.findFuelRate(vehicleType) ? null : settings.findVehicle(vehicleType)?.fuelType,
    [vehicleType],
  );

  if (!fuelType) return null;
  return (
    <CautionNotice
      title={text.title(messages.common.fuelTypes[country][fuelType])}
      message={text.message}
      actions={[{ label: text.action, onPress: () => navigate('FuelPrice', { fuelType }) }]}
    />
  );
}
