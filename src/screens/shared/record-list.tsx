import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../domain/day';
import type { Expense } from '../../domain/expense';
import type { Trip } from '../../domain/trip';
import { ScreenList } from '../../ui/screen-list';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { FuelMethodLine } from './fuel-method-line';
import { ExpenseRow, TripRow } from './record-rows';
import { useLocalization } from './use-localization';

interface RecordListProps {
  day: Day;
  emptyMessage: string;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** A day's trips and expenses, newest first. Fills a `Screen` that has `hasOwnScroll`. */
export function RecordList({ day, emptyMessage, children }: RecordListProps) {
  const { common } = useLocalization().messages;
  const records = useMemo(
    () => [...day.trips, ...day.expenses].sort((first, second) => second.createdAt - first.createdAt),
    [day],
  );

  const header = (
    <View style={styles.header}>
      {children}
      <View>
        <SectionHeading title={common.records.title} />
        {day.totals.costs.fuel > 0 && <FuelMethodLine day={day} />}
        {records.length === 0 && <Text tone="secondary">{emptyMessage}</Text>}
      </View>
    </View>
  );

  return <ScreenList header={header} items={records} getKey={({ id }) => id} renderItem={renderRecord} />;
}

function renderRecord(record: Trip | Expense) {
  return 'category' in record ? <ExpenseRow expense={record} /> : <TripRow trip={record} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
