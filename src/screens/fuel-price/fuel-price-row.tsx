import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import type { FuelType } from '../../domain/vehicle';
import { ListRow } from '../../ui/list-row';
import { joinDetails } from '../shared/join-details';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { usePriceSource } from './use-price-source';

/** The row of Settings that shows a fuel's price and opens its screen. */
export function FuelPriceRow({ fuelType }: { fuelType: FuelType }) {
  const navigation = useNavigation();
  const { messages, country, formatMoney } = useLocalization();
  const price = useServiceData(({ settings }) => settings.findFuelPrice(fuelType), [fuelType]);
  const { description, badge } = usePriceSource(price);
  return (
    <ListRow
      icon={Fuel}
      title={messages.fuel.title}
      subtitle={joinDetails([messages.common.fuelTypes[country][fuelType], description])}
      badge={badge}
      value={price ? formatMoney(price.pricePerLitre) : undefined}
      onPress={() => navigation.navigate('FuelPrice', { fuelType })}
    />
  );
}
