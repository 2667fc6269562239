import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { MissingRecordScreen } from '../day/missing-record-screen';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { CategoryField } from './category-field';
import { DateField } from './date-field';
import { ExpenseFooter } from './expense-footer';
import { FuelFields } from './fuel-fields';
import { type ExpenseDraft, useExpenseForm } from './use-expense-form';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>) {
  const { books } = useLocalization().messages;
  const { days, expenses } = useServices();
  const { id, date } = route.params;
  const [draft] = useState<ExpenseDraft | null>(() =>
    id ? expenses.findExpense(id) : { ...expenses.createDraft(), date: date ?? days.getCurrentDate() },
  );
  return draft ? (
    <ExpenseEditor draft={draft} isNew={!id} />
  ) : (
    <MissingRecordScreen title={books.expense.editTitle} />
  );
}

function ExpenseEditor({ draft, isNew }: { draft: ExpenseDraft; isNew: boolean }) {
  const navigation = useNavigation();
  const { messages, formatDateTitle } = useLocalization();
  const labels = messages.books.expense;
  const { expenses } = useServices();
  const runWrite = useWrite();
  const form = useExpenseForm(draft);

  const deleteExpense = () =>
    form.runUnguarded(() => {
      if (runWrite(() => expenses.deleteExpense(draft.id), labels.deleted)) navigation.goBack();
    });

  return (
    <Screen
      title={isNew ? messages.common.addExpense : labels.editTitle}
      subtitle={formatDateTitle(form.values.date ?? draft.date, 'long')}
      footer={<ExpenseFooter draft={draft} form={form} />}
    >
      <CategoryField form={form} />
      <FormField control={form.control} name="amount" label={labels.amount} inputMode="decimal" prefix="$" />
      {form.values.category === 'fuel' && <FuelFields form={form} />}
      <DateField form={form} />
      <FormField control={form.control} name="note" label={labels.optional(labels.note)} inputMode="text" />
      {!isNew && <Button variant="destructive" label={labels.delete} onPress={deleteExpense} />}
      <DiscardGuard form={form} />
    </Screen>
  );
}
