import { expect, test } from 'vitest';
import { driveMinutes, receiveOffer, startCapturingApp, takeOffer } from '../../support/driver';

const getProgress = (app) => app.days.getCurrentDay().progress;

test.each([
  ['at midday', 240, 500, null],
  ['in the last hour when on track', 430, 1124, null],
  ['in the last hour when behind', 430, 500, 'extendHours'],
  ['on reaching the goal', 300, 1224, 'keepPlannedRate'],
  ['on reaching the goal over the planned hours', 500, 1224, null],
])('chooses the prompt %s', async (_name, minutes, fare, expected) => {
  const app = await startCapturingApp();
  takeOffer(app, { fare });
  driveMinutes(app, minutes);

  expect(app.prompts.findPrompt(getProgress(app))).toBe(expected);
});

test('a dismissed prompt stays away', async () => {
  const app = await startCapturingApp();
  driveMinutes(app, 450);

  app.prompts.dismissPrompt('extendHours', getProgress(app));

  expect(app.prompts.findPrompt(getProgress(app))).toBeNull();
});

test('extra hours count from the time already driven', async () => {
  const app = await startCapturingApp();
  driveMinutes(app, 560);

  app.prompts.extendHours(getProgress(app), 1);

  expect(getProgress(app).plan.plannedHours).toBe(10.5);
});

test('keeping the planned rate makes a poor offer red after the goal', async () => {
  const app = await startCapturingApp();
  takeOffer(app, { fare: 1224 });

  app.prompts.keepPlannedRate(getProgress(app));

  expect(receiveOffer(app, { fare: 31 })).toMatchObject({
    verdict: 'red',
    reason: 'Necesitas $150 por hora',
  });
});
