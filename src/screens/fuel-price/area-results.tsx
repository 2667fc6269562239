import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLocalDate } from '../../domain/local-date';
import { NEARBY_LIMITS } from '../../domain/stations/nearby-stations';
import type { Position } from '../../domain/stations/position';
import { Badge } from '../../ui/badge';
import { CautionNotice } from '../../ui/caution-notice';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { LoadingState } from '../../ui/loading-state';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import type { PriceChoiceProps } from './price-choice';
import { StationRows } from './station-rows';

interface AreaResultsProps extends PriceChoiceProps {
  title: string;
  origin: Position;
  hasRefreshFailed: boolean;
  onRetry(): void;
}

export const AreaResults = memo(function AreaResults(props: AreaResultsProps) {
  const { title, origin, hasRefreshFailed, onRetry, ...choice } = props;
  const { messages, formatDate, formatDistance } = useLocalization();
  const { common, fuel } = messages;
  const { stations } = useServices();
  const age = useServiceData((services) => services.stations.findSnapshotAge(), []);
  const { latitude, longitude } = origin;
  // Keyed by primitives, so that unrelated writes do not parse the snapshot again.
  const list = useMemo(
    () => (age?.fetchedAt ? stations.findStationList(choice.fuelType, { latitude, longitude }) : null),
    [stations, choice.fuelType, latitude, longitude, age?.fetchedAt],
  );
  const retryAction = { label: common.retry, onPress: onRetry };
  const typePriceAction = { label: fuel.typePrice, onPress: choice.onTypePrice };

  if (!list && !hasRefreshFailed) return <LoadingState label={fuel.list.loading} />;
  if (!list) {
    return (
      <CautionNotice
        title={fuel.list.unavailable}
        message={fuel.list.unavailableAdvice}
        actions={[typePriceAction, retryAction]}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.headerTexts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <View style={styles.dateLine}>
            <Text variant="caption" tone="secondary">
              {fuel.list.date(formatDate(toLocalDate(list.fetchedAt), 'withYear'))}
            </Text>
            {age?.isStale && <Badge label={fuel.stale} />}
          </View>
          {hasRefreshFailed && <Text variant="label">{fuel.list.notRefreshed}</Text>}
        </View>
        {hasRefreshFailed && <IconButton icon={RefreshCw} tone="action" {...retryAction} />}
      </View>
      {list.stations.length > 0 ? (
        <StationRows {...choice} list={list} />
      ) : (
        <EmptyState
          icon={MapPinOff}
          title={fuel.list.empty(formatDistance(NEARBY_LIMITS.radiusMetres))}
          message={fuel.list.emptyAdvice}
          action={typePriceAction}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  headerTexts: { flex: 1 },
  dateLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
