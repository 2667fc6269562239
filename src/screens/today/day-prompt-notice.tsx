import { getPlannedRate } from '../../domain/day-plan';
import type { GoalProgress } from '../../domain/goal';
import { toPerHour } from '../../domain/rate';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

const EXTRA_HOUR_OPTIONS = [1, 2];

export function DayPromptNotice({ progress }: { progress: GoalProgress }) {
  const { messages, formatMoney } = useLocalization();
  const { extendHours, keepPlannedRate, decline } = messages.today.prompts;
  const { prompts } = useServices();
  const runWrite = useWrite();
  const prompt = useServiceData(() => prompts.findPrompt(progress), [progress]);
  if (!prompt) return null;

  const declineAction = {
    label: decline,
    onPress: () => runWrite(() => prompts.dismissPrompt(prompt, progress)),
  };

  if (prompt === 'extendHours') {
    const extendActions = EXTRA_HOUR_OPTIONS.map((hours) => ({
      label: extendHours.accept(hours),
      onPress: () => runWrite(() => prompts.extendHours(progress, hours), extendHours.saved),
    }));
    const text = progress.isOverPlannedHours ? extendHours.overHours : extendHours.lastHour;
    return <CautionNotice {...text} actions={[...extendActions, declineAction]} />;
  }

  const rate = formatMoney(toPerHour(getPlannedRate(progress.plan)));
  const keepAction = {
    label: keepPlannedRate.accept,
    onPress: () => runWrite(() => prompts.keepPlannedRate(progress), keepPlannedRate.saved),
  };
  return (
    <CautionNotice
      title={keepPlannedRate.title(rate)}
      message={keepPlannedRate.message}
      actions={[keepAction, declineAction]}
    />
  );
}
