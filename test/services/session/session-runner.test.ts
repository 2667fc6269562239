import { describe, expect, test } from 'vitest';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/units';
import { startApp } from '../../support/app';
import {
  addExpense,
  driveMinutes,
  getNetPesos,
  START_DATE,
  startCapturingApp,
  startPlannedApp,
  takeOffer,
} from '../../support/driver';

describe('starting', () => {
  test('needs a plan', async () => {
    expect(await startApp().session.startSession()).toBe('noPlan');
  });

  test.each([
    [{ overlayPermission: 'denied' }, 'overlayDenied'],
    [{ overlayPermission: 'unsupported' }, 'overlayUnsupported'],
    [{ captureResult: 'refused' }, 'captureRefused'],
    [{ captureResult: 'failed' }, 'captureFailed'],
  ])('with %o gives %s and creates no session', async (phoneState, expected) => {
    const app = startPlannedApp();
    Object.assign(app.ports.offerReader, phoneState);

    expect(await app.session.startSession()).toBe(expected);
    expect(app.days.getCurrentDay().sessions).toEqual([]);
  });

  test('without notifications runs, with a warning', async () => {
    const app = startPlannedApp();
    app.ports.offerReader.canNotify = false;

    expect(await app.session.startSession()).toBe('started');
    expect(app.notices.listNotices()).toEqual(['notificationsDenied']);
  });

  test('on a day that closes during the consent dialog creates no session', async () => {
    const app = startPlannedApp();

    const outcome = app.session.startSession();
    app.plans.closePlan(START_DATE, { actualPayout: null, actualDistanceMetres: null });

    expect(await outcome).toBe('dayClosed');
    expect(app.days.getCurrentDay().sessions).toEqual([]);
  });

  test('twice at once creates one session', async () => {
    const app = startPlannedApp();

    const outcomes = await Promise.all([app.session.startSession(), app.session.startSession()]);

    expect(outcomes).toEqual(['started', 'alreadyRunning']);
    expect(app.days.getCurrentDay().sessions).toHaveLength(1);
  });
});

test.each([
  ['paused', 'paused'],
  ['stopped', 'idle'],
])('the signal %s leaves the session %s', async (code, expected) => {
  const app = await startCapturingApp();

  app.ports.offerReader.emitSignal({ code });

  expect(app.session.getState()).toBe(expected);
});

test('a break does not count toward the hours', async () => {
  const app = await startCapturingApp();
  driveMinutes(app, 60);

  app.session.pauseSession();
  app.ports.clock.advanceTime(5 * MS_PER_HOUR);
  await app.session.startSession();
  driveMinutes(app, 30);

  expect(app.days.getCurrentDay().sessions).toMatchObject([{ capturedMs: 90 * MS_PER_MINUTE }]);
});

test("hours add up over the plan's sessions", async () => {
  const app = await startCapturingApp();
  app.ports.clock.advanceTime(MS_PER_HOUR);
  app.session.stopSession();

  await app.session.startSession();
  driveMinutes(app, 120);

  expect(app.days.getCurrentDay().progress.remainingMs).toBe(5 * MS_PER_HOUR);
});

test('closing the day stops capture', async () => {
  const app = await startCapturingApp();

  app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: null });

  expect(app.ports.offerReader.isCapturing).toBe(false);
  expect(await app.session.startSession()).toBe('dayClosed');
});

describe('after midnight', () => {
  test('trips and expenses stay with the starting plan', async () => {
    const app = await startCapturingApp();
    app.ports.clock.setWallClock('2027-03-02T01:30');

    takeOffer(app);
    addExpense(app, 'toll', 6);

    expect(getNetPesos(app, START_DATE)).toBe(70);
  });

  test.each([
    [1, START_DATE],
    [7, '2027-03-02'],
  ])('a pause of %d hours leaves Today on %s', async (pauseHours, expectedDate) => {
    const app = await startCapturingApp();
    driveMinutes(app, 15.5 * 60);
    app.session.pauseSession();

    app.ports.clock.advanceTime(pauseHours * MS_PER_HOUR);
    app.ports.device.enterForeground();

    expect(app.days.getCurrentDate()).toBe(expectedDate);
  });
});
