import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { GoalProgress } from '../../domain/goal';
import type { Centavos } from '../../domain/money';
import { Columns } from '../../ui/columns';
import { RoadProgress } from '../../ui/road-progress';
import { SignPanel } from '../../ui/sign-panel';
import { Statistic } from '../../ui/statistic';
import { StatusLine } from '../../ui/status-line';
import { useLocalization } from '../shared/use-localization';

/** Leads with the remaining amount while there is one to earn, and with the net after that. */
export function GoalSign({ progress, net }: { progress: GoalProgress; net: Centavos }) {
  const { messages, formatMoney } = useLocalization();
  const { today } = messages;
  const { plan, isGoalReached } = progress;
  const isClosed = plan.closedAt !== null;

  const netStatistic = {
    label: isClosed ? today.finalNet : today.netSoFar,
    value: formatMoney(net),
    tone: net < 0 ? 'negative' : 'default',
  } as const;
  const remainingStatistic = {
    label: isClosed ? today.shortfall : today.remaining,
    value: formatMoney(progress.remaining),
  };
  const [primary, secondary] =
    isClosed || isGoalReached ? [netStatistic, remainingStatistic] : [remainingStatistic, netStatistic];

  return (
    <SignPanel>
      <View>
        <Statistic {...primary} variant="figure" />
        <RoadProgress fraction={progress.completedFraction} label={today.progress} />
      </View>
      <Columns>
        {isGoalReached ? (
          <View style={styles.goalReached}>
            <StatusLine icon={CircleCheck} tone="positive" title={today.goalReached} />
          </View>
        ) : (
          <Statistic {...secondary} />
        )}
        <Statistic label={today.goal} value={formatMoney(plan.goalNet)} align="right" />
      </Columns>
    </SignPanel>
  );
}

const styles = StyleSheet.create({
  goalReached: { flexGrow: 1, justifyContent: 'center' },
});
