import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getGoalProgress } from '../../src/domain/goal';
import { fromPesos } from '../../src/domain/money';
import { toPerHour } from '../../src/domain/rate';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/units';

const PLAN = { goalNet: fromPesos(1200), plannedHours: 8, fixedCost: 0 };

test.each([
  ['at the start', 0, 0, 150],
  ['when behind', 400, 240, 200],
  ['with ten minutes left', 900, 470, 1800],
  ['after a loss', -400, 0, 200],
  ['once the goal is reached', 1300, 300, 0],
  ['over the planned hours', 900, 480, 150],
])('computes the required rate %s', (_name, netPesos, capturedMinutes, expectedPesos) => {
  const { requiredRate } = getGoalProgress(PLAN, fromPesos(netPesos), capturedMinutes * MS_PER_MINUTE);

  expect(toPerHour(requiredRate)).toBe(fromPesos(expectedPesos));
});

test.each([
  [1199.99, false],
  [1200, true],
])('a net of %d gives isGoalReached %s', (netPesos, expected) => {
  expect(getGoalProgress(PLAN, fromPesos(netPesos), 0).isGoalReached).toBe(expected);
});

test('the required rate is always finite and never negative', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -500_000, max: 500_000 }),
      fc.nat(12 * MS_PER_HOUR),
      (dayNet, capturedMs) => {
        const perHour = toPerHour(getGoalProgress(PLAN, dayNet, capturedMs).requiredRate);
        return Number.isFinite(perHour) && perHour >= 0;
      },
    ),
  );
});
