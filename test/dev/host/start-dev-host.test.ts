import { once } from 'node:events';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { HOST_PATHS } from '../../../dev/host/protocol';
import { startDevHost } from '../../../dev/host/start-dev-host';
import type { HostCommand } from '../../../dev/reader-host/protocol';
import { CAPTURE_CONFIG, SESSION_STATUS } from '../../support/reader-fixtures';

const host = await startDevHost({ backend: null, environment: {} });

afterEach(() => vi.unstubAllEnvs());
afterAll(host.close);

const openCoreSocket = (origin = 'http://localhost:8081') =>
  new WebSocket(host.url + HOST_PATHS.core, { origin });

async function readMessage(socket: WebSocket) {
  const [data] = await once(socket, 'message');
  return JSON.parse(data);
}

function sendCommand(socket: WebSocket, command: HostCommand) {
  socket.send(JSON.stringify({ nowMs: 0, command }));
  return readMessage(socket);
}

test('each socket has a core of its own', async () => {
  const [first, second] = [openCoreSocket(), openCoreSocket()];
  await Promise.all([readMessage(first), readMessage(second)]);

  const firstResponse = await sendCommand(first, {
    type: 'startCapture',
    config: CAPTURE_CONFIG,
    status: SESSION_STATUS,
  });
  const secondResponse = await sendCommand(second, { type: 'advanceTime' });

  expect(firstResponse.bubble).toMatchObject({ type: 'idle' });
  expect(secondResponse.bubble).toBeNull();
});

test('a missing JDK is reported on the socket', async () => {
  vi.stubEnv('PATH', import.meta.dirname);

  expect(await readMessage(openCoreSocket())).toBe('missingJdk');
});

test('a socket from a foreign origin is refused', async () => {
  await expect(readMessage(openCoreSocket('https://example.com'))).rejects.toThrow('403');
});
