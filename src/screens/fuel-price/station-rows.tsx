import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findTypicalPrice,
  type NearbyStation,
  STATION_ORDERS,
  type StationOrder,
  sortStations,
} from '../../domain/stations/nearby-stations';
import type { StationList } from '../../services/stations/stations';
import { ListRow } from '../../ui/list-row';
import { OptimisticChoice } from '../../ui/optimistic-choice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { joinDetails } from '../shared/join-details';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import type { PriceChoiceProps } from './price-choice';

interface RowProps extends Pick<PriceChoiceProps, 'currentPrice' | 'onChoosePrice'> {
  list: StationList;
}

export function StationRows(props: RowProps) {
  const listMessages = useLocalization().messages.fuel.list;
  const [order, setOrder] = useState<StationOrder>('nearest');
  const orderOptions = STATION_ORDERS.map((value) => ({ value, label: listMessages.orders[value] }));
  return (
    <View>
      {!props.currentPrice && <Text>{listMessages.instruction}</Text>}
      <TypicalPriceRow {...props} />
      <View style={styles.order}>
        <OptimisticChoice
          isLabelHidden
          label={listMessages.order}
          options={orderOptions}
          value={order}
          onChange={setOrder}
        />
      </View>
      {sortStations(props.list.stations, order).map((station) => (
        <StationRow key={station.id} {...props} station={station} />
      ))}
    </View>
  );
}

function TypicalPriceRow({ list, currentPrice, onChoosePrice }: RowProps) {
  const { messages, formatMoney } = useLocalization();
  const { stations } = useServices();
  const price = findTypicalPrice(list.stations);
  if (price === null) return null;

  const { typicalPrice, typicalPriceBasis, inUse } = messages.fuel.list;
  const isInUse =
    currentPrice?.source === 'public' &&
    currentPrice.stationId === null &&
    currentPrice.pricePerLitre === price;
  return (
    <ListRow
      icon={isInUse ? CircleCheck : MapPinned}
      title={typicalPrice}
      subtitle={joinDetails([isInUse && inUse, typicalPriceBasis(list.stations.length)])}
      value={formatMoney(price)}
      trailing={null}
      onPress={() => onChoosePrice(price, () => stations.chooseTypicalPrice(list, price))}
    />
  );
}

function StationRow({ list, station, currentPrice, onChoosePrice }: RowProps & { station: NearbyStation }) {
  const { messages, formatMoney, formatDistance, formatDate } = useLocalization();
  const { stations } = useServices();
  const { directions, priceDate, inUse } = messages.fuel.list;
  const isInUse = currentPrice?.stationId === station.id;
  return (
    <ListRow
      icon={isInUse ? CircleCheck : undefined}
      title={station.name}
      subtitle={joinDetails([
        isInUse && inUse,
        `${formatDistance(station.distanceMetres)} ${directions[station.direction]}`,
        station.priceDate && priceDate(formatDate(station.priceDate, 'short')),
      ])}
      value={formatMoney(station.pricePerLitre)}
      trailing={null}
      onPress={() => onChoosePrice(station.pricePerLitre, () => stations.chooseStation(list, station))}
    />
  );
}

const styles = StyleSheet.create({
  order: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
