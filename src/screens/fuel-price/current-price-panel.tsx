import { StyleSheet, View } from 'react-native';
import type { FuelPrice } from '../../domain/fuel';
import { Badge } from '../../ui/badge';
import { SignPanel } from '../../ui/sign-panel';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useLocalization } from '../shared/use-localization';
import { usePriceSource } from './use-price-source';

export function CurrentPricePanel({ price }: { price: FuelPrice }) {
  const { messages, formatMoney } = useLocalization();
  const { description, badge } = usePriceSource(price);
  const label = messages.fuel.currentPrice(messages.common.fuelUnits[price.fuelType].singular);
  return (
    <SignPanel>
      <View>
        <View style={styles.figureLine}>
          <View style={styles.figure}>
            <Statistic variant="title" label={label} value={formatMoney(price.pricePerLitre)} />
          </View>
          {badge ? <Badge label={badge} /> : null}
        </View>
        <Text variant="caption">{description}</Text>
      </View>
    </SignPanel>
  );
}

const styles = StyleSheet.create({
  figureLine: { flexDirection: 'row', gap: spacing.xs },
  figure: { flex: 1 },
});
