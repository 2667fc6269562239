import type { DateRange, LocalDate, PeriodKind } from '../../domain/local-date';
import { getAdjacentPeriod } from '../../domain/period';
import type { Localization } from '../../i18n/localization';
import { Stepper } from '../../ui/stepper';
import { useOptimisticValue } from '../../ui/use-optimistic-value';
import { useLocalization } from '../shared/use-localization';

interface PeriodStepperProps {
  kind: PeriodKind;
  range: DateRange;
  latestDate: LocalDate;
  onChange(range: DateRange): void;
}

export function PeriodStepper({ kind, range, latestDate, onChange }: PeriodStepperProps) {
  const localization = useLocalization();
  const { history } = localization.messages;
  const [shownRange, changeRange] = useOptimisticValue(range, onChange);
  const createStepAction = (label: string, direction: -1 | 1) => ({
    label,
    onPress: () => changeRange(getAdjacentPeriod(kind, shownRange, direction)),
  });

  return (
    <Stepper
      value={formatPeriod(kind, shownRange, localization)}
      previousAction={createStepAction(history.previous[kind], -1)}
      nextAction={shownRange.to < latestDate ? createStepAction(history.next[kind], 1) : null}
    />
  );
}

function formatPeriod(kind: PeriodKind, { from, to }: DateRange, localization: Localization): string {
  const { formatDate, formatDateTitle } = localization;
  return kind === 'month'
    ? formatDateTitle(from, 'month')
    : `${formatDate(from, 'short')} – ${formatDate(to, 'withYear')}`;
}
