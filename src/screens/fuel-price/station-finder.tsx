import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Button } from '../../ui/button';
import { CautionNotice } from '../../ui/caution-notice';
import { Columns } from '../../ui/columns';
import { showErrorToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { AreaResults } from './area-results';
import { Introduction } from './introduction';
import type { PriceChoiceProps } from './price-choice';

/** Asks where to look, then lists the stations there. */
export function StationFinder(props: PriceChoiceProps) {
  const navigation = useNavigation();
  const { messages, country } = useLocalization();
  const { stations } = useServices();
  const area = useServiceData((services) => services.stations.findArea(), []);
  const location = useMutation({
    mutationFn: stations.chooseCurrentPosition,
    onError: () => showErrorToast(messages.common.saveFailed),
  });
  const refresh = useQuery({
    // With the area in the key, choosing another one retries a failed download.
    queryKey: ['fuelSnapshot', country, area],
    queryFn: stations.refreshSnapshot,
    // A driver who only ever types the price spends no data on later visits.
    enabled: area !== null || props.currentPrice?.source !== 'manual',
    gcTime: 0,
  });
  const areaMessages = messages.fuel.area;
  const positionTitle = location.data === null ? areaMessages.nearPosition : areaMessages.nearLastPosition;

  function pickCity(): void {
    location.reset();
    navigation.navigate('FuelCity');
  }

  return (
    <>
      {!area && <Introduction hasPrice={props.currentPrice !== null} />}
      <Columns>
        <Button
          variant="secondary"
          label={areaMessages.nearMe}
          isBusy={location.isPending}
          onPress={location.mutate}
        />
        <Button variant="secondary" label={areaMessages.pickCity} onPress={pickCity} />
      </Columns>
      {location.data && (
        <CautionNotice title={areaMessages.failures[location.data]} message={areaMessages.failureAdvice} />
      )}
      {area && (
        <AreaResults
          {...props}
          title={area.cityName === null ? positionTitle : areaMessages.nearCity(area.cityName)}
          origin={area}
          hasRefreshFailed={!refresh.isFetching && !refresh.data}
          onRetry={refresh.refetch}
        />
      )}
    </>
  );
}
