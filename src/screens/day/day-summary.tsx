import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import type { Day } from '../../domain/day';
import type { GoalProgress } from '../../domain/goal';
import type { Localization } from '../../i18n/localization';
import { SectionHeading } from '../../ui/section-heading';
import { StatusLine } from '../../ui/status-line';
import { joinDetails } from '../shared/join-details';
import { useLocalization } from '../shared/use-localization';
import { DayBreakdown } from './day-breakdown';
import { getGoalStatus } from './goal-status';
import { NetPanel } from './net-panel';
import { NetRates } from './net-rates';

export function DaySummary({ day }: { day: Day }) {
  const localization = useLocalization();
  const { books } = localization.messages;
  const { totals, progress } = day;
  const { messageKey, icon, tone } = getGoalStatus(day);
  const timeAndDistance = joinDetails([
    totals.workedMs > 0 && localization.formatDuration(totals.workedMs),
    totals.distanceMetres > 0 && localization.formatDistance(totals.distanceMetres),
  ]);

  return (
    <>
      <NetPanel label={books.totals.net} net={totals.net}>
        <NetRates {...totals} />
      </NetPanel>
      <StatusLine
        icon={icon}
        tone={tone}
        title={books.day[messageKey]}
        detail={progress ? describeGoal(progress, localization) : undefined}
      />
      {timeAndDistance ? (
        <StatusLine icon={Route} tone="secondary" title={books.day.driven(timeAndDistance)} />
      ) : null}
      <View>
        <SectionHeading title={books.day.breakdown} />
        <DayBreakdown day={day} />
      </View>
    </>
  );
}

function describeGoal(progress: GoalProgress, { messages, formatMoney }: Localization): string {
  const goal = formatMoney(progress.plan.goalNet);
  return progress.isGoalReached
    ? messages.books.day.goal(goal)
    : messages.books.day.shortOfGoal(formatMoney(progress.remaining), goal);
}
