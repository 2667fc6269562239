import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { shiftDate } from '../../domain/local-date';
import { FieldError } from '../../ui/field-error';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import type { ExpenseForm } from './use-expense-form';

export function DateField({ form }: { form: ExpenseForm }) {
  const { messages, formatDateTitle } = useLocalization();
  const labels = messages.books.expense;
  const { expenses } = useServices();
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  const createStepAction = (label: string, dayCount: number) => ({
    label,
    onPress: () => field.onChange(shiftDate(field.value, dayCount)),
  });

  return (
    <View role="group" aria-label={labels.date} style={styles.field}>
      <Text variant="strong">{labels.date}</Text>
      <Stepper
        value={formatDateTitle(field.value, 'long')}
        previousAction={createStepAction(labels.previousDate, -1)}
        nextAction={field.value < expenses.getLatestDate() ? createStepAction(labels.nextDate, 1) : null}
      />
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
