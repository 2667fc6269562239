import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';
import { CancellationSwitch } from './cancellation-switch';

export function TripActions({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const labels = useLocalization().messages.books.trip;
  const { trips } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const { id } = trip;
  const isDriven = trip.cancelledAt === null;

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
        <CancellationSwitch trip={trip} />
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
