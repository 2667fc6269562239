import { View } from 'react-native';
import type { Day } from '../../domain/day';
import { COST_KINDS } from '../../domain/totals';
import { AmountRow } from '../../ui/amount-row';
import { useLocalization } from '../shared/use-localization';

/** Leads from the fares, through each cost, to the day's net. */
export function DayBreakdown({ day: { totals, fuelMethod } }: { day: Day }) {
  const { messages, country, formatMoney, formatDeduction } = useLocalization();
  const labels = messages.books.totals;
  const costLabels = { ...messages.common.expenseCategories[country], fuel: labels.fuelMethods[fuelMethod] };

  return (
    <View>
      <AmountRow label={labels.fares(totals.tripCount)} value={formatMoney(totals.fares)} />
      {totals.tips > 0 && <AmountRow label={labels.tips} value={formatMoney(totals.tips)} />}
      {totals.payoutAdjustment !== 0 && (
        <AmountRow label={labels.payoutAdjustment} value={formatMoney(totals.payoutAdjustment)} />
      )}
      {COST_KINDS.filter((kind) => totals.costs[kind] > 0).map((kind) => (
        <AmountRow key={kind} label={costLabels[kind]} value={formatDeduction(totals.costs[kind])} />
      ))}
      <AmountRow
        isTotal
        label={labels.net}
        value={formatMoney(totals.net)}
        tone={totals.net < 0 ? 'negative' : 'default'}
      />
    </View>
  );
}
