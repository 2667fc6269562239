import Flag from 'lucide-react-native/icons/flag';
import type { PeriodSummary } from '../../domain/period';
import { StatusLine } from '../../ui/status-line';
import { NetPanel } from '../day/net-panel';
import { NetRates } from '../day/net-rates';
import { useLocalization } from '../shared/use-localization';
import { NetChart } from './net-chart';

export function PeriodOverview({ netLabel, summary }: { netLabel: string; summary: PeriodSummary }) {
  const { history } = useLocalization().messages;
  const { totals, dailyNets, bestDay, reachedGoalCount, plannedDayCount } = summary;
  return (
    <>
      <NetPanel label={netLabel} net={totals.net}>
        <NetRates {...totals} />
      </NetPanel>
      {bestDay && <NetChart dailyNets={dailyNets} bestDay={bestDay} />}
      {plannedDayCount > 0 && (
        <StatusLine
          icon={Flag}
          tone={reachedGoalCount > 0 ? 'positive' : 'secondary'}
          title={history.goalsReached(reachedGoalCount, plannedDayCount)}
        />
      )}
    </>
  );
}
