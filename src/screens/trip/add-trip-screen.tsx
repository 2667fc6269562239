import { useMemo } from 'react';
import type { LocalDate } from '../../domain/local-date';
import type { OfferTotals } from '../../domain/offer';
import { toPerHour, toPerKm } from '../../domain/rate';
import type { Judgement } from '../../domain/verdict';
import { describeReason } from '../../i18n/describe-reason';
import { Button } from '../../ui/button';
import { StatusLine } from '../../ui/status-line';
import { NetPanel } from '../day/net-panel';
import { NetRates } from '../day/net-rates';
import type { ScreenProps } from '../navigation/routes';
import { VERDICT_ICONS } from '../shared/icons';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { FixedPayoutNotice } from './fixed-payout-notice';
import { TripFields, useTripForm } from './trip-fields';

export function AddTripScreen({ navigation, route }: ScreenProps<'AddTrip'>) {
  const { date } = route.params;
  const { messages, formatDateTitle } = useLocalization();
  const { trips } = useServices();
  const runWrite = useWrite();
  const form = useTripForm();
  const judgedOffer = useJudgedOffer(date, form.values);

  const saveTrip = form.handleSubmit(() => {
    if (judgedOffer && runWrite(() => trips.recordTrip(judgedOffer), messages.books.trip.saved))
      navigation.goBack();
  });

  return (
    <Screen
      title={messages.common.addTrip}
      subtitle={formatDateTitle(date, 'long')}
      footer={
        <>
          {judgedOffer && <VerdictLine judgement={judgedOffer} />}
          <Button label={messages.common.save} onPress={saveTrip} />
        </>
      }
    >
      <FixedPayoutNotice date={date} />
      <TripFields form={form} />
      {judgedOffer && <OfferPanel judgement={judgedOffer} />}
    </Screen>
  );
}

/** The offer keeps its id until the numbers change, so a double tap on Save stores one trip. */
function useJudgedOffer(date: LocalDate, { fare, distanceMetres, durationMin }: Partial<OfferTotals>) {
  const { trips } = useServices();
  return useMemo(
    () =>
      fare && distanceMetres && durationMin
        ? trips.judgeTrip(date, { fare, distanceMetres, durationMin })
        : null,
    [trips, date, fare, distanceMetres, durationMin],
  );
}

function VerdictLine({ judgement }: { judgement: Judgement }) {
  const localization = useLocalization();
  return (
    <StatusLine
      {...VERDICT_ICONS[judgement.verdict]}
      title={localization.messages.bubble.verdicts[judgement.verdict]}
      detail={describeReason(judgement, localization)}
    />
  );
}

function OfferPanel({ judgement: { offer } }: { judgement: Judgement }) {
  const { books } = useLocalization().messages;
  return (
    <NetPanel label={books.trip.net} net={offer.net}>
      <NetRates netPerHour={toPerHour(offer.timeRate)} netPerKm={toPerKm(offer.distanceRate)} />
    </NetPanel>
  );
}
