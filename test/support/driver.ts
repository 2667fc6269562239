import type { Expense, ExpenseCategory } from '../../src/domain/expense';
import { fromPesos, toPesos } from '../../src/domain/money';
import type { Offer } from '../../src/domain/offer';
import { MS_PER_MINUTE } from '../../src/domain/units';
import type { OfferContent } from '../../src/ports/offer-reader';
import { startApp, type TestApp, type TestPorts } from './app';

/** The date on which the manual clock starts. */
export const START_DATE = '2027-03-01';

/** Leaves 76 pesos in 25 minutes, with the vehicle and price of `completeOnboarding`. */
export const STANDARD_OFFER: Offer = {
  platform: 'a',
  fare: 100,
  pickupKm: 2,
  tripKm: 10,
  pickupMin: 5,
  tripMin: 20,
};

export function completeOnboarding({ settings }: TestApp): void {
  settings.saveCountry('MX');
  settings.saveVehicle({ type: 'car', kmPerLitre: 12, fuelType: 'regular' });
  settings.saveManualFuelPrice('regular', fromPesos(24));
}

export function planDay({ plans, days }: TestApp, goalPesos = 1200, plannedHours = 8): void {
  plans.savePlan({
    date: days.getCurrentDate(),
    goalNet: fromPesos(goalPesos),
    plannedHours,
    vehicleType: 'car',
  });
}

export function startPlannedApp(ports: Partial<TestPorts> = {}): TestApp {
  const app = startApp(ports);
  completeOnboarding(app);
  planDay(app);
  return app;
}

export async function startCapturingApp(ports: Partial<TestPorts> = {}): Promise<TestApp> {
  const app = startPlannedApp(ports);
  await app.session.startSession();
  return app;
}

/** Emits an offer event, and returns what the bubble shows for it. */
export function receiveOffer({ ports }: TestApp, overrides: Partial<Offer> = {}): OfferContent {
  const index = ports.offerReader.shownOffers.length;
  ports.offerReader.emitOffer({ ...STANDARD_OFFER, ...overrides });
  const content = ports.offerReader.shownOffers[index];
  if (!content) throw new Error(`No bubble content for offer ${JSON.stringify(overrides)}`);
  return content;
}

/** Receives an offer and taps "Took it". Returns the trip's id. */
export function takeOffer(app: TestApp, overrides: Partial<Offer> = {}): string {
  const { offerId } = receiveOffer(app, overrides);
  app.ports.offerReader.emitSignal({ code: 'took', offerId });
  return offerId;
}

export function driveMinutes({ ports }: TestApp, minutes: number): void {
  ports.clock.advanceTime(minutes * MS_PER_MINUTE);
  ports.offerReader.emitSignal({ code: 'tick' });
}

export function addExpense(
  { expenses }: TestApp,
  category: ExpenseCategory,
  pesos: number,
  overrides: Partial<Expense> = {},
): Expense {
  const expense = { ...expenses.createDraft(), category, amount: fromPesos(pesos), ...overrides };
  expenses.saveExpense(expense);
  return expense;
}

export function getNetPesos({ days }: TestApp, date = START_DATE): number {
  return toPesos(days.getDay(date).totals.net);
}
