import { describe, expect, test } from 'vitest';
import {
  addExpense,
  driveMinutes,
  getNetPesos,
  receiveOffer,
  startCapturingApp,
  takeOffer,
} from '../support/driver';

describe.each([
  ['the clock moves forward a week', (clock) => clock.setWallClock('2027-03-08T09:00')],
  ['the clock moves back a year', (clock) => clock.setWallClock('2026-03-01T09:00')],
  ['the time zone moves east, into tomorrow', (clock) => clock.setUtcOffsetHours(14)],
  ['the time zone moves west', (clock) => clock.setUtcOffsetHours(-12)],
])('when %s during a session', (_name, changeClock) => {
  test('the required rate follows only the time driven', async () => {
    const app = await startCapturingApp();
    driveMinutes(app, 60);

    changeClock(app.ports.clock);
    driveMinutes(app, 60);

    expect(receiveOffer(app).reason).toBe('Necesitas $200 por hora');
  });

  test("new records stay with the session's day", async () => {
    const app = await startCapturingApp();

    changeClock(app.ports.clock);
    app.ports.device.enterForeground();
    takeOffer(app);
    addExpense(app, 'toll', 6);

    expect(getNetPesos(app)).toBe(70);
  });
});
