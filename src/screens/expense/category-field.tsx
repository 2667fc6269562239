import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../domain/expense';
import { OptimisticChoice } from '../../ui/optimistic-choice';
import { EXPENSE_ICONS } from '../shared/icons';
import { useLocalization } from '../shared/use-localization';
import type { ExpenseForm } from './use-expense-form';

/** At the default font scale. In a narrower window, four columns would split a label. */
const MIN_FOUR_COLUMN_WIDTH = 320;

export function CategoryField({ form }: { form: ExpenseForm }) {
  const { messages, country } = useLocalization();
  const labels = {
    ...messages.common.expenseCategories[country],
    fuel: messages.books.expense.fuelTile[country],
  };
  const { width, fontScale } = useWindowDimensions();
  const { field } = useController({ control: form.control, name: 'category' });

  function selectCategory(category: ExpenseCategory): void {
    // Invalid litres would otherwise block saving from a field that is no longer visible.
    if (category !== 'fuel' && form.values.litres === undefined)
      form.setValue('litres', '', { shouldValidate: true });
    field.onChange(category);
  }

  return (
    <OptimisticChoice
      isLabelHidden
      label={messages.books.expense.category}
      options={EXPENSE_CATEGORIES.map((value) => ({
        value,
        label: labels[value],
        icon: EXPENSE_ICONS[value],
      }))}
      columnCount={width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 2}
      value={field.value}
      onChange={selectCategory}
    />
  );
}
