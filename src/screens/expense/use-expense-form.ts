import type { Expense, ExpenseCategory, ReceiptUse } from '../../domain/expense';
import { allowBlank, createDateParser, parseNote } from '../../domain/input/parsers';
import type { Centavos } from '../../domain/money';
import { succeed } from '../../domain/result';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServices } from '../shared/use-services';

/** A new expense has no amount yet. */
export type ExpenseDraft = Omit<Expense, 'amount'> & { amount?: Centavos };

export function useExpenseForm(draft: ExpenseDraft) {
  const { parsers, formatFieldValue, formatMoneyField } = useLocalization();
  const { expenses } = useServices();
  const fieldParsers = {
    category: succeed<ExpenseCategory>,
    amount: parsers.positiveAmount,
    receiptUse: succeed<ReceiptUse>,
    litres: allowBlank(parsers.litres, null),
    date: createDateParser(expenses.getLatestDate()),
    note: parseNote,
  };
  return useParsedForm(fieldParsers, {
    category: draft.category,
    amount: formatMoneyField(draft.amount ?? null),
    receiptUse: draft.receiptUse ?? 'chargeDay',
    litres: draft.litres ? formatFieldValue(draft.litres) : '',
    date: draft.date,
    note: draft.note ?? '',
  });
}

export type ExpenseForm = ReturnType<typeof useExpenseForm>;
