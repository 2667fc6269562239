import { VEHICLE_TYPES, type VehicleType } from '../../domain/vehicle';
import type { ChoiceOption } from '../../ui/single-choice';
import { VEHICLE_ICONS } from '../shared/icons';
import { useLocalization } from '../shared/use-localization';

export function useVehicleOptions(): ChoiceOption<VehicleType>[] {
  const { vehicleTypes } = useLocalization().messages.common;
  return VEHICLE_TYPES.map((value) => ({ value, label: vehicleTypes[value], icon: VEHICLE_ICONS[value] }));
}
