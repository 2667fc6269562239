import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import type { Day } from '../../domain/day';

const GOAL_STATUSES = {
  reached: { messageKey: 'goalReached', icon: Flag, tone: 'positive' },
  notReached: { messageKey: 'goalNotReached', icon: FlagOff, tone: 'secondary' },
  noPlan: { messageKey: 'dayOff', icon: Coffee, tone: 'secondary' },
} as const;

export function getGoalStatus({ progress }: Day) {
  if (!progress) return GOAL_STATUSES.noPlan;
  return progress.isGoalReached ? GOAL_STATUSES.reached : GOAL_STATUSES.notReached;
}
