import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { getPeriodRange, type LocalDate, type PeriodKind } from '../../domain/local-date';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../shared/use-localization';
import { DayList } from './day-list';
import { PeriodOverview } from './period-overview';
import { PeriodStepper } from './period-stepper';
import { Spending } from './spending';
import { usePeriodSummary } from './use-period-summary';

export function PeriodDays({ kind, latestDate }: { kind: PeriodKind; latestDate: LocalDate }) {
  const { history } = useLocalization().messages;
  const [range, setRange] = useState(() => getPeriodRange(kind, latestDate));
  const summary = usePeriodSummary(range);

  return (
    <DayList dates={summary.recordedDates}>
      <PeriodStepper kind={kind} range={range} latestDate={latestDate} onChange={setRange} />
      {summary.recordedDates.length === 0 ? (
        <EmptyState icon={CalendarDays} {...history.emptyPeriod} />
      ) : (
        <>
          <PeriodOverview netLabel={history.net[kind]} summary={summary} />
          <Spending totals={summary.totals} />
        </>
      )}
    </DayList>
  );
}
