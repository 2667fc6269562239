import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { startTransition, useState } from 'react';
import { type DateRange, getPeriodRange, type LocalDate, type PeriodKind } from '../../domain/local-date';
import { getAdjacentPeriod } from '../../domain/period';
import type { Localization } from '../../i18n/localization';
import { EmptyState } from '../../ui/empty-state';
import { Stepper } from '../../ui/stepper';
import { useLocalization } from '../shared/use-localization';
import { DayList } from './day-list';
import { PeriodOverview } from './period-overview';
import { Spending } from './spending';
import { usePeriodSummary } from './use-period-summary';

export function PeriodDays({ kind, latestDate }: { kind: PeriodKind; latestDate: LocalDate }) {
  const localization = useLocalization();
  const { history } = localization.messages;
  const [range, setRange] = useState(() => getPeriodRange(kind, latestDate));
  const summary = usePeriodSummary(range);
  const createStepAction = (label: string, direction: -1 | 1) => ({
    label,
    onPress: () => startTransition(() => setRange(getAdjacentPeriod(kind, range, direction))),
  });

  return (
    <DayList dates={summary.recordedDates}>
      <Stepper
        value={formatPeriod(kind, range, localization)}
        previousAction={createStepAction(history.previous[kind], -1)}
        nextAction={range.to < latestDate ? createStepAction(history.next[kind], 1) : null}
      />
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

function formatPeriod(kind: PeriodKind, { from, to }: DateRange, localization: Localization): string {
  const { formatDate, formatDateTitle } = localization;
  return kind === 'month'
    ? formatDateTitle(from, 'month')
    : `${formatDate(from, 'short')} – ${formatDate(to, 'withYear')}`;
}
