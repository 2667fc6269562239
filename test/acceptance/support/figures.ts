import { expect } from '@playwright/test';
import type { Drive } from './open-test-drive';

/** Checks the one visible `Statistic` or `AmountRow` that has `label`. */
export function expectFigure({ app }: Drive, label: string, expectedValue: string): Promise<void> {
  const figure = app.getByRole('group').and(app.locator(`[aria-label^="${label}: "]`));
  return expect(figure).toHaveText(`${label}${expectedValue}`);
}
