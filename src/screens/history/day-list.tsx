import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPeriodRange, type LocalDate } from '../../domain/local-date';
import { ScreenList } from '../../ui/screen-list';
import { SectionHeading } from '../../ui/section-heading';
import { spacing } from '../../ui/tokens';
import { useLocalization } from '../shared/use-localization';
import { DayRow } from './day-row';

interface DayListProps {
  /** Newest first. */
  dates: LocalDate[];
  onEndReached?(): void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function DayList({ dates, onEndReached, children }: DayListProps) {
  const { formatDateTitle } = useLocalization();

  function renderDate(date: LocalDate, index: number) {
    const newerDate = dates[index - 1];
    const startsMonthSection = !newerDate || newerDate > getPeriodRange('month', date).to;
    return (
      <View>
        {startsMonthSection && (
          <View style={styles.monthHeading}>
            <SectionHeading title={formatDateTitle(date, 'month')} />
          </View>
        )}
        <DayRow date={date} />
      </View>
    );
  }

  return (
    <ScreenList
      header={<View style={styles.header}>{children}</View>}
      items={dates}
      getKey={(date) => date}
      renderItem={renderDate}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  monthHeading: { paddingTop: spacing.md },
});
