import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { VEHICLE_TYPES, type VehicleType } from '../../domain/vehicle';
import { ListRow } from '../../ui/list-row';
import { FuelPriceRow } from '../fuel-price/fuel-price-row';
import { VEHICLE_ICONS } from '../shared/icons';
import { joinDetails } from '../shared/join-details';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

export function VehicleRows() {
  const navigation = useNavigation();
  const { messages, country, formatNumber } = useLocalization();
  const { common } = messages;
  const vehicles = useServiceData(({ settings }) => settings.listVehicles(), []);
  const fuelTypes = [...new Set(vehicles.map((vehicle) => vehicle.fuelType))];
  const missingTypes = VEHICLE_TYPES.filter((type) => !vehicles.some((vehicle) => vehicle.type === type));
  const openVehicle = (type: VehicleType) => navigation.navigate('Vehicle', { type });

  return (
    <>
      {vehicles.map(({ type, kmPerLitre, fuelType }) => (
        <ListRow
          key={type}
          icon={VEHICLE_ICONS[type]}
          title={common.vehicleTypes[type]}
          subtitle={joinDetails([
            `${formatNumber(kmPerLitre)} km/${common.fuelUnits[fuelType].symbol}`,
            common.fuelTypes[country][fuelType],
          ])}
          onPress={() => openVehicle(type)}
        />
      ))}
      {fuelTypes.map((fuelType) => (
        <FuelPriceRow key={fuelType} fuelType={fuelType} />
      ))}
      {missingTypes.map((type) => (
        <ListRow
          key={type}
          icon={Plus}
          title={messages.settings.addVehicle[type]}
          onPress={() => openVehicle(type)}
        />
      ))}
    </>
  );
}
