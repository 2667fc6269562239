import { getPlannedRate } from '../../domain/day-plan';
import type { LocalDate } from '../../domain/local-date';
import type { Centavos } from '../../domain/money';
import { isRateAtLeast, toPerHour } from '../../domain/rate';
import { applyHourlyFloor } from '../../domain/verdict';
import { SignPanel } from '../../ui/sign-panel';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

const UNKNOWN_AMOUNT = '$ –';

/** `goalNet` and `plannedHours` are undefined while their fields do not parse. */
interface RequiredRateSignProps {
  date: LocalDate;
  goalNet: Centavos | undefined;
  plannedHours: number | undefined;
}

export function RequiredRateSign({ date, goalNet, plannedHours }: RequiredRateSignProps) {
  const { messages, formatMoney } = useLocalization();
  const { today } = messages;
  const fixedCost = useServiceData(({ plans }) => plans.getFixedCost(date), [date]);
  const { thresholds } = useServiceData(({ settings }) => settings.getPreferences(), []);
  const { trips, expenses, sessions } = useServiceData(({ days }) => days.getDay(date), [date]);
  const hasRecords = trips.length + expenses.length + sessions.length > 0;
  const plannedRate = goalNet && plannedHours ? getPlannedRate({ goalNet, plannedHours, fixedCost }) : null;
  const requiredRate = plannedRate && applyHourlyFloor(plannedRate, thresholds);

  return (
    <SignPanel>
      <Statistic
        variant="figure"
        label={today.requiredPerHour}
        value={requiredRate ? formatMoney(toPerHour(requiredRate)) : UNKNOWN_AMOUNT}
      />
      {plannedRate && requiredRate && !isRateAtLeast(plannedRate, requiredRate) && (
        <Text variant="caption">{today.plan.floorApplies(formatMoney(toPerHour(plannedRate)))}</Text>
      )}
      {fixedCost > 0 && <Text variant="caption">{today.plan.fixedCost(formatMoney(fixedCost))}</Text>}
      {hasRecords && <Text variant="caption">{today.plan.ignoresRecords}</Text>}
    </SignPanel>
  );
}
