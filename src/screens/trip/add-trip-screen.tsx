import { useMemo } from 'react';
import type { LocalDate } from '../../domain/local-date';
import type { OfferTotals } from '../../domain/offer';
import { toPerHour, toPerKm } from '../../domain/rate';
import type { Judgement } from '../../domain/verdict';
import { describeReason } from '../../i18n/describe-reason';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { StatusLine } from '../../ui/status-line';
import { NetPanel } from '../day/net-panel';
import { NetRates } from '../day/net-rates';
import type { ScreenProps } from '../navigation/routes';
import { VERDICT_ICONS } from '../shared/icons';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';
import { FixedPayoutNotice } from './fixed-payout-notice';
import { TripFields, useTripForm } from './trip-fields';

export function AddTripScreen({ route }: ScreenProps<'AddTrip'>) {
  const { date } = route.params;
  const { messages, formatDateTitle } = useLocalization();
  return (
    <RouteFrame title={messages.common.addTrip} subtitle={formatDateTitle(date, 'long')}>
      <AddTripForm date={date} />
    </RouteFrame>
  );
}

function AddTripForm({ date }: { date: LocalDate }) {
  const { messages } = useLocalization();
  const { trips } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const form = useTripForm();
  const judgedOffer = useJudgedOffer(date, form.values);

  const saveTrip = form.handleSubmit(() => {
    if (judgedOffer) writeAndGoBack(() => trips.recordTrip(judgedOffer), messages.books.trip.saved);
  });

  return (
    <ScreenBody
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
    </ScreenBody>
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
