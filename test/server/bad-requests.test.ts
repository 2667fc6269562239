import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ALL_ENDPOINTS, VALID_INPUT } from './support/all-endpoints';
import { readOutcome } from './support/api-client';
import { startDeployment } from './support/deployment';

const { signIn } = await startDeployment();
const driver = await signIn();

describe.each(ALL_ENDPOINTS.filter(({ method }) => method === 'POST'))(
  '$path',
  ({ path, maxRequestBytes }) => {
    test.each(['{"email":', '', '42', '{"__proto__":{}}'])('refuses the body %j', async (body) => {
      expect(await readOutcome(await driver.postJsonText(path, body))).toBe('invalidRequest');
    });

    test('refuses a form', async () => {
      const response = await driver.fetchPath(path, {
        method: 'POST',
        body: new URLSearchParams({ code: '1' }),
      });
      expect(await readOutcome(response)).toBe('invalidRequest');
    });

    test('refuses an oversized body before receiving it', async () => {
      const headers = {
        'content-type': 'application/json',
        'content-length': (maxRequestBytes ?? 16_384) + 1,
      };
      const upload = request(driver.serverUrl + path, { method: 'POST', headers });
      upload.flushHeaders();
      const [response] = await once(upload, 'response');
      expect(response.statusCode).toBe(413);
      expect(await json(response)).toMatchObject({ code: 'requestTooLarge' });
      upload.destroy();
    });
  },
);

test('no value in any field causes a server error', async () => {
  const endpoints = fc.constantFrom(...ALL_ENDPOINTS.filter(({ method }) => method !== 'DELETE'));
  const fieldNames = fc.constantFrom(...Object.keys(VALID_INPUT));
  const values = fc.jsonValue({ stringUnit: 'binary' });
  const property = fc.asyncProperty(endpoints, fieldNames, values, async (endpoint, fieldName, value) => {
    const fieldValue = endpoint.method === 'GET' ? JSON.stringify(value) : value;
    const response = await driver.sendRequest(endpoint, { ...VALID_INPUT, [fieldName]: fieldValue });
    expect(response.status, await response.text()).toBeLessThan(500);
  });
  await fc.assert(property);
});

test('the message names the invalid field', async () => {
  const response = await driver.fetchPath('/v1/plan?country=BR');
  expect(await response.json()).toEqual({
    code: 'invalidRequest',
    message: expect.stringMatching(/^country must/),
  });
});

test.each([
  ['/v1/unknown', 'notFound'],
  ['/v1/%zz', 'invalidRequest'],
])('the path %s gives %s', async (path, expectedOutcome) => {
  expect(await readOutcome(await driver.fetchPath(path))).toBe(expectedOutcome);
});
