import { StyleSheet, View } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/units';
import type { JudgedOffer } from '../../services/ledger/trips';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { IconPlate } from '../../ui/icon-plate';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';
import { VERDICT_ICONS } from '../shared/icons';
import { joinDetails } from '../shared/join-details';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

/** Leads with the fare and the time, by which the driver finds the trip in Uber's or DiDi's own list. */
export function WaitingOfferRow({ judgedOffer }: { judgedOffer: JudgedOffer }) {
  const { offer, verdict, judgedAt } = judgedOffer;
  const { messages, formatMoney, formatTime, formatDistance, formatDuration } = useLocalization();
  const { bubble } = messages;
  const text = messages.today.waitingOffers;
  const { offers } = useServices();
  const runWrite = useWrite();
  const colors = useColors();
  const title = bubble.fareRead(formatMoney(offer.fare));

  const takeOffer = () => runWrite(() => offers.takeOffer(judgedOffer), bubble.labels.saved);
  const discardOffer = () => runWrite(() => offers.discardOffers([judgedOffer]), text.discarded(1));

  return (
    <View role="group" aria-label={title} style={[styles.row, { borderColor: colors.hairline }]}>
      <View style={styles.summary}>
        <IconPlate {...VERDICT_ICONS[verdict]} />
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="secondary">
            {joinDetails([
              formatDistance(offer.distanceMetres),
              formatDuration(offer.durationMin * MS_PER_MINUTE),
              text.net(formatMoney(offer.net)),
            ])}
          </Text>
        </View>
        <Text variant="strong">{formatTime(judgedAt)}</Text>
      </View>
      <Columns>
        <Button label={text.discard} variant="secondary" onPress={discardOffer} />
        <Button label={bubble.labels.took} onPress={takeOffer} />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg, borderBottomWidth: StyleSheet.hairlineWidth },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
