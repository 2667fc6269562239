import { describe, expect, test } from 'vitest';
import { fromPesos, toPesos } from '../../src/domain/money';
import { getAdjacentPeriod, getRecentRange, listCostShares, summarizePeriod } from '../../src/domain/period';
import { MS_PER_DAY } from '../../src/domain/units';
import { addExpense, planDay, startCapturingApp, startPlannedApp, takeOffer } from '../support/driver';

const WEEK = { from: '2027-03-01', to: '2027-03-07' };

test('the recent range holds 30 dates, the last one included', () => {
  expect(getRecentRange('2027-03-01')).toEqual({ from: '2027-01-31', to: '2027-03-01' });
});

test('the previous month has its own length', () => {
  const march = { from: '2027-03-01', to: '2027-03-31' };

  expect(getAdjacentPeriod('month', march, -1)).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

test('the next week starts on the following Monday', () => {
  expect(getAdjacentPeriod('week', WEEK, 1)).toEqual({ from: '2027-03-08', to: '2027-03-14' });
});

describe('summarizePeriod', () => {
  /** Monday reaches its goal with 76, Tuesday is a day off with rent, and Thursday is planned only. */
  async function summarizeWeek() {
    const app = await startCapturingApp();
    planDay(app, 50);
    takeOffer(app);
    app.session.stopSession();
    app.ports.clock.advanceTime(MS_PER_DAY);
    addExpense(app, 'rent', 500);
    app.ports.clock.advanceTime(2 * MS_PER_DAY);
    planDay(app);
    return summarizePeriod(WEEK, app.days.listDays(WEEK));
  }

  test('dates without records have a net of zero', async () => {
    const { dailyNets } = await summarizeWeek();

    expect(dailyNets.map(({ net }) => toPesos(net))).toEqual([76, -500, 0, 0, 0, 0, 0]);
  });

  test('a day off does not count as a missed goal', async () => {
    expect(await summarizeWeek()).toMatchObject({ plannedDayCount: 2, reachedGoalCount: 1 });
  });

  test('the best day has the highest net', async () => {
    expect((await summarizeWeek()).bestDay?.date).toBe('2027-03-01');
  });

  test('costs that exceed the income are shares of all costs, largest first', async () => {
    const { totals } = await summarizeWeek();

    expect(listCostShares(totals)).toMatchObject([
      { kind: 'rent', fraction: 500 / 524 },
      { kind: 'fuel', fraction: 24 / 524 },
    ]);
  });

  test('the rates include the costs of a day off', async () => {
    expect((await summarizeWeek()).totals.netPerHour).toBe(fromPesos(((76 - 500) * 60) / 25));
  });

  test('the rates omit a payout that has no hours or distance', async () => {
    const app = await startCapturingApp();
    takeOffer(app);
    app.session.stopSession();
    app.ports.clock.advanceTime(MS_PER_DAY);
    planDay(app);
    app.session.closeDay('2027-03-02', { actualPayout: fromPesos(1500), actualDistanceMetres: null });

    expect(summarizePeriod(WEEK, app.days.listDays(WEEK)).totals).toMatchObject({
      net: fromPesos(1576),
      netPerHour: fromPesos(182.4),
      netPerKm: fromPesos(6.33),
    });
  });

  test('a period with only a plan has no best day', () => {
    expect(summarizePeriod(WEEK, startPlannedApp().days.listDays(WEEK)).bestDay).toBeNull();
  });
});
