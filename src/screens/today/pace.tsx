import { View } from 'react-native';
import type { GoalProgress } from '../../domain/goal';
import { toPerHour } from '../../domain/rate';
import { applyHourlyFloor } from '../../domain/verdict';
import { Columns } from '../../ui/columns';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

/** The hourly rate that offers are judged against, and the time left to earn it. */
export function Pace({ progress }: { progress: GoalProgress }) {
  const { messages, formatMoney, formatDuration } = useLocalization();
  const { today } = messages;
  const { thresholds } = useServiceData(({ settings }) => settings.getPreferences(), []);
  const requiredPerHour = toPerHour(applyHourlyFloor(progress.requiredRate, thresholds));

  return (
    <View>
      <Columns>
        <Statistic variant="title" label={today.requiredPerHour} value={formatMoney(requiredPerHour)} />
        <Statistic
          variant="title"
          label={today.hoursLeft}
          value={formatDuration(progress.remainingMs)}
          align="right"
        />
      </Columns>
      {progress.isOverPlannedHours && (
        <Text variant="label" align="right">
          {today.overPlannedHours}
        </Text>
      )}
    </View>
  );
}
