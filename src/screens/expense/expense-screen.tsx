import { useState } from 'react';
import type { LocalDate } from '../../domain/local-date';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { MissingRecordScreen } from '../day/missing-record-screen';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';
import { CategoryField } from './category-field';
import { DateField } from './date-field';
import { ExpenseFooter } from './expense-footer';
import { FuelFields } from './fuel-fields';
import { type ExpenseDraft, useExpenseForm } from './use-expense-form';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>) {
  const { messages, formatDateTitle } = useLocalization();
  const { days, expenses } = useServices();
  const { id, date } = route.params;
  const [draft] = useState<ExpenseDraft | null>(() =>
    id ? expenses.findExpense(id) : { ...expenses.createDraft(), date: date ?? days.getCurrentDate() },
  );
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const title = id ? messages.books.expense.editTitle : messages.common.addExpense;

  if (!draft) return <MissingRecordScreen title={title} />;
  return (
    <RouteFrame title={title} subtitle={formatDateTitle(chosenDate ?? draft.date, 'long')}>
      <ExpenseEditor draft={draft} isNew={!id} onDateChange={setChosenDate} />
    </RouteFrame>
  );
}

interface ExpenseEditorProps {
  draft: ExpenseDraft;
  isNew: boolean;
  onDateChange(date: LocalDate): void;
}

function ExpenseEditor({ draft, isNew, onDateChange }: ExpenseEditorProps) {
  const labels = useLocalization().messages.books.expense;
  const { expenses } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const form = useExpenseForm(draft);

  const deleteExpense = () =>
    form.runUnguarded(() => writeAndGoBack(() => expenses.deleteExpense(draft.id), labels.deleted));

  return (
    <ScreenBody footer={<ExpenseFooter draft={draft} form={form} />}>
      <CategoryField form={form} />
      <FormField control={form.control} name="amount" label={labels.amount} inputMode="decimal" prefix="$" />
      {form.values.category === 'fuel' && <FuelFields form={form} />}
      <DateField form={form} onChange={onDateChange} />
      <FormField control={form.control} name="note" label={labels.optional(labels.note)} inputMode="text" />
      {!isNew && <Button variant="destructive" label={labels.delete} onPress={deleteExpense} />}
      <DiscardGuard form={form} />
    </ScreenBody>
  );
}
