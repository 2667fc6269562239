import type { Expense } from '../../domain/expense';
import { Text } from '../../ui/text';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

/** Says what saving `expense` does to the net of its day. */
export function DayNetEffect({ expense }: { expense: Expense }) {
  const { messages, formatMoney } = useLocalization();
  const labels = messages.books.expense;
  const { netBefore, netAfter } = useServiceData(
    ({ days, expenses }) => ({
      netBefore: days.getDay(expense.date).totals.net,
      netAfter: expenses.previewDay(expense).totals.net,
    }),
    [expense.date, expense.category, expense.amount, expense.receiptUse],
  );

  return (
    <Text aria-live="polite" variant="label" align="center">
      {netAfter === netBefore
        ? labels.netUnchanged(formatMoney(netAfter))
        : labels.netChange(formatMoney(netBefore), formatMoney(netAfter))}
    </Text>
  );
}
