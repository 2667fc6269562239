import { useNavigation } from '@react-navigation/native';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

export function OfferNotices() {
  const { navigate } = useNavigation();
  const { waitingOffers, lostOffers, dismiss } = useLocalization().messages.today;
  const { offers } = useServices();
  const runWrite = useWrite();
  const waitingCount = useServiceData(() => offers.listWaitingOffers().length, []);
  const lostCount = useServiceData(() => offers.getLostOfferCount(), []);

  return (
    <>
      {waitingCount > 0 && (
        <CautionNotice
          title={waitingOffers.count(waitingCount)}
          actions={[{ label: waitingOffers.review, onPress: () => navigate('WaitingOffers') }]}
        />
      )}
      {lostCount > 0 && (
        <CautionNotice
          title={lostOffers.count(lostCount)}
          message={lostOffers.message}
          actions={[{ label: dismiss, onPress: () => runWrite(offers.dismissLostOffers) }]}
        />
      )}
    </>
  );
}
