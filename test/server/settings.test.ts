import { expect, test } from 'vitest';
import { parseSettings } from '../../server/settings';
import { createServerEnvironment } from '../stand-ins/server-environment';

const ENVIRONMENT = createServerEnvironment({
  databaseUrl: 'postgres://database.example/rinde',
  publicUrl: 'https://rinde.example',
  smtpUrl: 'smtps://mail.example',
  mercadoPagoUrl: '',
});

test('optional settings have defaults', () => {
  expect(parseSettings(ENVIRONMENT)).toMatchObject({
    value: { HOST: '127.0.0.1', PORT: 3000, MERCADO_PAGO_API_URL: 'https://api.mercadopago.com' },
  });
});

test.each(Object.keys(ENVIRONMENT).filter((name) => ENVIRONMENT[name]))('%s has no default', (name) => {
  const result = parseSettings({ ...ENVIRONMENT, [name]: '' });
  expect(result).toEqual({
    ok: false,
    error: expect.stringMatching(`^${name} must be .*\\(was missing\\)$`),
  });
});

test.each([
  ['HASH_SECRET', 'too short'],
  ['DATABASE_URL', 'mysql://user:password@database.example'],
  ['SMTP_URL', 'mail.example:465'],
  ['TRUSTED_PROXIES', 'localhost'],
  ['PORT', '70000'],
  ['MX_PRICE_PESOS', '-120'],
  ['AR_PRICE_PESOS', '5.999'],
  ['AR_PRICE_PESOS', '5999,50'],
])('%s=%s is refused by name, without quoting the value', (name, value) => {
  const result = parseSettings({ ...ENVIRONMENT, [name]: value });
  expect(result).toEqual({ ok: false, error: expect.stringMatching(`^${name}`) });
  expect(JSON.stringify(result)).not.toContain(value);
});

test('TRUSTED_PROXIES takes a list', () => {
  const result = parseSettings({ ...ENVIRONMENT, TRUSTED_PROXIES: '192.0.2.0/24, 2001:db8::1' });
  expect(result).toMatchObject({ value: { TRUSTED_PROXIES: ['192.0.2.0/24', '2001:db8::1'] } });
});
