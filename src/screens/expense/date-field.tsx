import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type LocalDate, shiftDate } from '../../domain/local-date';
import { FieldError } from '../../ui/field-error';
import { IconButton } from '../../ui/icon-button';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useOptimisticValue } from '../../ui/use-optimistic-value';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import type { ExpenseForm } from './use-expense-form';

export function DateField({ form, onChange }: { form: ExpenseForm; onChange(date: LocalDate): void }) {
  const { messages, formatDateTitle } = useLocalization();
  const labels = messages.books.expense;
  const { previous, next } = messages.history;
  const { expenses } = useServices();
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  const [date, changeDate] = useOptimisticValue(field.value, (newDate) => {
    field.onChange(newDate);
    onChange(newDate);
  });
  const laterDayCount = differenceInCalendarDays(parseISO(expenses.getLatestDate()), parseISO(date));
  const hasLaterDate = laterDayCount > 0;
  const createStepAction = (label: string, dayCount: number) => ({
    label,
    onPress: () => changeDate(shiftDate(date, Math.min(dayCount, laterDayCount))),
  });

  return (
    <View role="group" aria-label={labels.date} style={styles.field}>
      <Text variant="strong">{labels.date}</Text>
      <View style={styles.row}>
        <IconButton {...createStepAction(previous.week, -daysInWeek)} icon={ChevronsLeft} tone="action" />
        <View style={styles.stepper}>
          <Stepper
            value={formatDateTitle(date, 'weekday')}
            previousAction={createStepAction(labels.previousDate, -1)}
            nextAction={hasLaterDate ? createStepAction(labels.nextDate, 1) : null}
          />
        </View>
        {hasLaterDate && (
          <IconButton {...createStepAction(next.week, daysInWeek)} icon={ChevronsRight} tone="action" />
        )}
      </View>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  stepper: { flex: 1 },
});
