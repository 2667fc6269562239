import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite, useWriteAndGoBack } from '../shared/use-write';

export function TripActions({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const labels = useLocalization().messages.books.trip;
  const { trips } = useServices();
  const runWrite = useWrite();
  const writeAndGoBack = useWriteAndGoBack();
  const { id } = trip;
  const isDriven = trip.cancelledAt === null;

  function setCancelled(isCancelled: boolean): void {
    runWrite(() => trips.setTripCancelled(trip, isCancelled), isCancelled ? labels.cancelled : labels.saved);
  }

  function deleteTrip(): void {
    writeAndGoBack(() => trips.deleteTrip(id), labels.deleted);
  }

  return (
    <>
      <View>
        <ListRow
          icon={Banknote}
          title={isDriven ? labels.amounts.finalFare.title : labels.amounts.cancellationFee.title}
          subtitle={isDriven ? labels.finalFarePrompt : labels.cancellationFeePrompt}
          onPress={() => navigation.navigate('TripAmount', { id, field: 'finalFare' })}
        />
        <SwitchRow icon={Ban} title={labels.isCancelled} value={!isDriven} onChange={setCancelled} />
        {isDriven && (
          <ListRow
            icon={Pencil}
            title={labels.edit}
            onPress={() => navigation.navigate('EditTrip', { id })}
          />
        )}
      </View>
      <Button variant="destructive" label={labels.delete} onPress={deleteTrip} />
    </>
  );
}
