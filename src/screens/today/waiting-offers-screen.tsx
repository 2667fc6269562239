import CheckCheck from 'lucide-react-native/icons/check-check';
import { useSyncExternalStore } from 'react';
import { Button } from '../../ui/button';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { EmptyState } from '../../ui/empty-state';
import { ScreenList } from '../../ui/screen-list';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { WaitingOfferRow } from './waiting-offer-row';

export function WaitingOffersScreen({ navigation }: ScreenProps<'WaitingOffers'>) {
  const text = useLocalization().messages.today.waitingOffers;
  const { offers } = useServices();
  const runWrite = useWrite();
  const waitingOffers = useServiceData(() => offers.listWaitingOffers(), []);
  const discardAll = () =>
    runWrite(() => offers.discardOffers(waitingOffers), text.discarded(waitingOffers.length));

  if (waitingOffers.length === 0) {
    return (
      <Screen title={text.title} footer={<Button label={text.done} onPress={navigation.goBack} />}>
        <EmptyState icon={CheckCheck} {...text.empty} />
      </Screen>
    );
  }

  return (
    <Screen
      title={text.title}
      footer={<Button label={text.discardAll} variant="secondary" onPress={discardAll} />}
      hasOwnScroll
    >
      <ScreenList
        header={<Text tone="secondary">{text.instructions}</Text>}
        items={waitingOffers}
        getKey={({ id }) => id}
        renderItem={(offer) => <WaitingOfferRow judgedOffer={offer} />}
      />
      <AnswerGuard />
    </Screen>
  );
}

/** An answer moves the next offer under the finger. This reacts within the tap, before the list is read again. */
function AnswerGuard() {
  const { changes, offers } = useServices();
  const offerCount = useSyncExternalStore(changes.subscribe, () => offers.listWaitingOffers().length);
  return <DoubleTapGuard contentKey={offerCount} />;
}
