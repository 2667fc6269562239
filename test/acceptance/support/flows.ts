import { expect } from '@playwright/test';
import type { Offer } from '../../../src/domain/offer';
import type { Drive } from './open-test-drive';

export const tapButton = ({ app }: Drive, name: string) =>
  app.getByRole('button', { name, exact: true }).click();

export const fillField = ({ app }: Drive, name: string, value: number | string) =>
  app.getByRole('textbox', { name }).fill(String(value));

export const tapBubbleButton = ({ bubble, messages }: Drive, action: 'took' | 'skip') =>
  bubble.getByRole('button', { name: messages.bubble.labels[action], exact: true }).click();

/** Goes from the welcome screen to the fuel price screen, with a car that does 12 km per litre. */
export async function advanceToFuelPrice(drive: Drive): Promise<void> {
  const { onboarding, common } = drive.messages;
  await tapButton(drive, onboarding.welcome.start);
  for (const { title } of [onboarding.privacy, onboarding.permissions, onboarding.country]) {
    await expect(drive.app.getByRole('heading', { name: title })).toBeVisible();
    await tapButton(drive, common.continue);
  }
  await fillField(drive, onboarding.vehicle.consumption(common.fuelUnits.regular.singular), 12);
  await tapButton(drive, common.continue);
}

export async function completeOnboarding(drive: Drive, pricePesos = 24): Promise<void> {
  const { fuel, common } = drive.messages;
  await advanceToFuelPrice(drive);
  await fillField(drive, fuel.manualPrice(common.fuelUnits.regular.singular), pricePesos);
  await tapButton(drive, common.save);
}

export async function planDay(drive: Drive, goalPesos = 1200, plannedHours = 8): Promise<void> {
  const { plan } = drive.messages.today;
  await tapButton(drive, plan.title);
  await fillField(drive, plan.goal, goalPesos);
  await fillField(drive, plan.hours, plannedHours);
  await tapButton(drive, plan.save);
}

export async function startSession(drive: Drive): Promise<void> {
  const { session } = drive.messages;
  await tapButton(drive, session.start);
  await tapButton(drive, session.disclosure.accept);
  await expect(drive.app.getByText(session.states.capturing)).toBeVisible();
}

export async function takeOffer(drive: Drive, overrides: Partial<Offer> = {}): Promise<void> {
  await drive.showTypedCard(overrides);
  await tapBubbleButton(drive, 'took');
  await expect(drive.bubble).toContainText(drive.messages.bubble.labels.saved);
}
