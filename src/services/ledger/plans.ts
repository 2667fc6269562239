import { type Day, summarizeDay } from '../../domain/day';
import { type DayActuals, type DayPlan, hasActuals, NO_ACTUALS } from '../../domain/day-plan';
import type { LocalDate } from '../../domain/local-date';
import type { Centavos } from '../../domain/money';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';
import type { DayService } from './days';

type Dependencies = Pick<Ports, 'clock'> & { store: Store; settings: SettingsService; days: DayService };

type PlanInput = Pick<DayPlan, 'date' | 'goalNet' | 'plannedHours' | 'vehicleType'>;

const OPEN_DAY = { ...NO_ACTUALS, closedAt: null };

export function createPlanService({ store, clock, settings, days }: Dependencies) {
  const followsSettings = (plan: DayPlan) => plan.closedAt === null && plan.date === days.getCurrentDate();

  /** The current day takes the current fuel rate; a past or closed day keeps its own. */
  function getEffectivePlan(date: LocalDate): DayPlan {
    const plan = store.plans.findRecord(date);
    if (!plan) throw new Error(`No plan exists for date ${date}`);
    return followsSettings(plan) ? { ...plan, ...settings.findFuelRate(plan.vehicleType) } : plan;
  }

  /** The fixed cost that saving a plan for `date` would apply. */
  function getFixedCost(date: LocalDate): Centavos {
    const plan = store.plans.findRecord(date);
    return plan && !followsSettings(plan) ? plan.fixedCost : settings.getPreferences().fixedCost;
  }

  /** Requires `settings.findFuelRate(input.vehicleType)` to be set. */
  function savePlan(input: PlanInput): void {
    const { date, vehicleType } = input;
    const previousPlan = store.plans.findRecord(date);
    const fuelRate =
      previousPlan?.vehicleType === vehicleType ? getEffectivePlan(date) : settings.findFuelRate(vehicleType);
    if (!fuelRate) throw new Error(`No fuel rate exists for vehicleType ${vehicleType}`);
    const { kmPerLitre, pricePerLitre } = fuelRate;

    store.runTransaction(() => {
      const fixedCost = getFixedCost(date);
      store.plans.saveRecord({
        ...OPEN_DAY,
        actualsEntryCount: 0,
        ...previousPlan,
        ...input,
        kmPerLitre,
        pricePerLitre,
        fixedCost,
      });
      if (date === days.getCurrentDate()) settings.savePreferences({ vehicleType });
    });
  }

  /** Stores the rate that the day's trips use, so that closing the day tomorrow prices its distance alike. */
  function saveEffectiveFuelRate(date: LocalDate): void {
    const storedPlan = store.plans.findRecord(date);
    const plan = getEffectivePlan(date);
    if (plan.kmPerLitre !== storedPlan?.kmPerLitre || plan.pricePerLitre !== storedPlan.pricePerLitre) {
      store.plans.saveAutomaticChange(plan);
    }
  }

  /** Copies the fixed cost of the settings to the current day's plan, if that is open. */
  function applyFixedCost(): void {
    const plan = store.plans.findRecord(days.getCurrentDate());
    if (!plan) return;
    const fixedCost = getFixedCost(plan.date);
    if (fixedCost !== plan.fixedCost) store.plans.saveAutomaticChange({ ...plan, fixedCost });
  }

  function saveDrivingCosts(costs: { fixedCost: Centavos; withheldPercent: number }): void {
    store.runTransaction(() => {
      settings.savePreferences(costs);
      applyFixedCost();
    });
  }

  /** Clears the typed payout and distance, which would otherwise hide every later trip. */
  function reopenPlan(date: LocalDate): void {
    store.runTransaction(() => {
      store.plans.saveRecord({ ...getEffectivePlan(date), ...OPEN_DAY });
      applyFixedCost();
    });
  }

  function createClosedPlan(date: LocalDate, actuals: DayActuals): DayPlan {
    const plan = getEffectivePlan(date);
    const isNewEntry = hasActuals(actuals) && !hasActuals(plan);
    const actualsEntryCount = plan.actualsEntryCount + (isNewEntry ? 1 : 0);
    return { ...plan, ...actuals, closedAt: clock.getEpochMs(), actualsEntryCount };
  }

  function previewClosedDay(date: LocalDate, actuals: DayActuals): Day {
    return summarizeDay(
      { ...days.getDay(date), plan: createClosedPlan(date, actuals) },
      days.getCurrentDate(),
    );
  }

  return {
    findPlan: store.plans.findRecord,
    isDayClosed: (date: LocalDate) => typeof store.plans.findRecord(date)?.closedAt === 'number',
    findLatestPlan: store.plans.findLatestRecord,
    getEffectivePlan,
    getFixedCost,
    savePlan,
    saveEffectiveFuelRate,
    applyFixedCost,
    saveDrivingCosts,
    previewClosedDay,
    closePlan: (date: LocalDate, actuals: DayActuals) =>
      store.plans.saveRecord(createClosedPlan(date, actuals)),
    reopenPlan,
  };
}

export type PlanService = ReturnType<typeof createPlanService>;
