import { describe, expect, test } from 'vitest';
import { createManualClock } from '../stand-ins/manual-clock';
import {
  addExpense,
  driveMinutes,
  getNetPesos,
  receiveOffer,
  startCapturingApp,
  takeOffer,
} from '../support/driver';

/** From 04:00 to 06:00 in Mexico City, it is tomorrow at UTC+14 and yesterday at UTC-12. */
function startEarlySession() {
  const clock = createManualClock();
  clock.setWallClock('2027-03-01T04:00');
  return startCapturingApp({ clock });
}

describe.each([
  ['the clock moves forward a week', (clock) => clock.setWallClock('2027-03-08T09:00')],
  ['the clock moves back a year', (clock) => clock.setWallClock('2026-03-01T09:00')],
  ['the time zone moves east, into tomorrow', (clock) => clock.setUtcOffsetHours(14)],
  ['the time zone moves west, into yesterday', (clock) => clock.setUtcOffsetHours(-12)],
])('when %s during a session', (_name, changeClock) => {
  test('the required rate follows only the time driven', async () => {
    const app = await startEarlySession();
    driveMinutes(app, 48);

    changeClock(app.ports.clock);
    driveMinutes(app, 48);

    expect(receiveOffer(app).reason).toBe('Necesitas $187.50 por hora');
  });

  test("new records stay with the session's day", async () => {
    const app = await startEarlySession();

    changeClock(app.ports.clock);
    app.ports.device.enterForeground();
    takeOffer(app);
    addExpense(app, 'toll', 6);

    expect(getNetPesos(app)).toBe(70);
  });
});
