import { getPlannedRate } from '../../domain/day-plan';
import { type DayPrompt, findDayPrompt, getExtendedHours } from '../../domain/day-prompt';
import type { GoalProgress } from '../../domain/goal';
import { toPerHour } from '../../domain/rate';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';

type Dependencies = { store: Store; settings: SettingsService };

export function createPromptService({ store, settings }: Dependencies) {
  const dismissedPromptKey = store.createDeviceValue<string>('dismissedPromptKey');
  const getPromptKey = (prompt: DayPrompt, { plan }: GoalProgress) =>
    `${plan.date}/${plan.plannedHours}/${prompt}`;

  return {
    findPrompt(progress: GoalProgress): DayPrompt | null {
      const prompt = findDayPrompt(progress, settings.getPreferences().thresholds);
      return prompt && getPromptKey(prompt, progress) !== dismissedPromptKey.getValue() ? prompt : null;
    },

    dismissPrompt(prompt: DayPrompt, progress: GoalProgress): void {
      dismissedPromptKey.setValue(getPromptKey(prompt, progress));
    },

    extendHours(progress: GoalProgress, extraHours: number): void {
      store.plans.saveRecord({ ...progress.plan, plannedHours: getExtendedHours(progress, extraHours) });
    },

    keepPlannedRate({ plan }: GoalProgress): void {
      const minNetPerHour = toPerHour(getPlannedRate(plan));
      settings.savePreferences({ thresholds: { ...settings.getPreferences().thresholds, minNetPerHour } });
    },
  };
}
