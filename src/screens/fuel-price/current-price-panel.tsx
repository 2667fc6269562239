import { View } from 'react-native';
import type { FuelPrice } from '../../domain/fuel';
import { Badge } from '../../ui/badge';
import { SignPanel } from '../../ui/sign-panel';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { useLocalization } from '../shared/use-localization';
import { usePriceSource } from './use-price-source';

export function CurrentPricePanel({ price }: { price: FuelPrice }) {
  const { messages, formatMoney } = useLocalization();
  const { description, badge } = usePriceSource(price);
  const unit = messages.common.fuelUnits[price.fuelType].singular;
  return (
    <SignPanel>
      <View>
        <Statistic
          variant="title"
          label={messages.fuel.currentPrice(unit)}
          value={formatMoney(price.pricePerLitre)}
        />
        <Text variant="caption">{description}</Text>
      </View>
      {badge ? <Badge label={badge} /> : null}
    </SignPanel>
  );
}
