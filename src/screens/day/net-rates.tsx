import type { Totals } from '../../domain/totals';
import { Columns } from '../../ui/columns';
import { Statistic } from '../../ui/statistic';
import { useLocalization } from '../shared/use-localization';

export function NetRates({ netPerHour, netPerKm }: Pick<Totals, 'netPerHour' | 'netPerKm'>) {
  const { messages, formatMoney } = useLocalization();
  const labels = messages.books.totals;
  if (netPerHour === null && netPerKm === null) return null;
  return (
    <Columns>
      {netPerHour !== null && <Statistic label={labels.perHour} value={formatMoney(netPerHour)} />}
      {netPerKm !== null && <Statistic label={labels.perKm} value={formatMoney(netPerKm)} />}
    </Columns>
  );
}
