import { afterEach, beforeEach, expect, test } from 'vitest';
import type { HostCommand } from '../../dev/reader-host/protocol';
import { type ReaderHost, startReaderHost } from '../../dev/reader-host/start-reader-host';
import { CAPTURE_CONFIG, OFFER_CONTENT, SESSION_STATUS } from '../support/reader-fixtures';

const OFFER = { platform: 'a', fare: 100, pickupKm: 2, tripKm: 10, pickupMin: 5, tripMin: 20 } as const;
const READ_CARD: HostCommand = {
  type: 'readFrame',
  lines: ['$100.00', 'A 5 min (2.0 km)', 'Viaje: 20 min (10.0 km)', 'Aceptar'],
  boxes: [
    [60, 900, 400, 990],
    [60, 1100, 420, 1135],
    [60, 1220, 480, 1255],
    [280, 1420, 440, 1460],
  ],
};

let host: ReaderHost;
const sendCommand = (command: HostCommand, nowMs = 0) => host.send({ nowMs, command });

beforeEach(async () => {
  host = await startReaderHost();
  await sendCommand({ type: 'startCapture', config: CAPTURE_CONFIG, status: SESSION_STATUS });
});

afterEach(() => host.close());

test('a card becomes an offer event with exactly six fields', async () => {
  const { events } = await sendCommand(READ_CARD);

  expect(events).toEqual([{ name: 'offer', body: OFFER }]);
});

test('offer content reaches the bubble unchanged', async () => {
  await sendCommand(READ_CARD);

  const { bubble } = await sendCommand({ type: 'showOffer', offer: OFFER, content: OFFER_CONTENT });

  expect(bubble).toMatchObject({ type: 'offer', content: OFFER_CONTENT });
});

test('timers run on the time that the caller supplies', async () => {
  const { events, nextTimerMs } = await sendCommand({ type: 'advanceTime' }, 15_000);

  expect(events).toEqual([{ name: 'signal', body: { code: 'tick' } }]);
  expect(nextTimerMs).toBe(30_000);
});

test('locking the screen pauses the capture', async () => {
  expect(await sendCommand({ type: 'lockScreen' })).toMatchObject({
    events: [{ name: 'signal', body: { code: 'paused' } }],
    bubble: null,
    notification: { type: 'paused', title: 'Sesión en pausa' },
    nextTimerMs: null,
  });
});

test('a dragged bubble stays on the screen', async () => {
  const screen = { width: 360, height: 640 };
  await sendCommand({ type: 'measureBubble', bubble: { width: 100, height: 60 }, screen });

  const { bubblePosition } = await sendCommand({ type: 'dragBubble', topLeft: { x: -50, y: 900 } });

  expect(bubblePosition).toEqual({ x: 0, y: 580 });
});

test('a request after the host has exited is rejected', async () => {
  host.close();

  await expect(sendCommand({ type: 'advanceTime' })).rejects.toThrow('exited before it answered');
});
