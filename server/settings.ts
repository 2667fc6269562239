import { type } from 'arktype';
import ipaddr from 'ipaddr.js';
import { COUNTRY_CODES, type CountryCode } from '../src/domain/countries';
import { type Centavos, fromPesos } from '../src/domain/money';
import { fail, type Result, succeed } from '../src/domain/result';
import { FuelEnvironment } from './fuel/settings';

const ProxyList = type('string')
  .pipe((text) => (text === 'none' ? [] : text.split(',').map((proxy) => proxy.trim())))
  .narrow((proxies) =>
    proxies.every((proxy) => proxy === 'loopback' || ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy)),
  );

const ServerEnvironment = FuelEnvironment.merge({
  DATABASE_URL: type(/^postgres(?:ql)?:\/\//).describe('a postgres:// URL'),
  PUBLIC_URL: type('string.url.http').describe("this server's public https:// URL"),
  TRUSTED_PROXIES: ProxyList.describe(
    'the reverse proxies as IP addresses or CIDR ranges, "loopback" or "none"',
  ),
  HASH_SECRET: type('string >= 32').describe('a random string of at least 32 characters'),
  SMTP_URL: type(/^smtps?:\/\//).describe('an smtps:// or smtp:// URL'),
  MAIL_FROM: type('string.email').describe("the sender's e-mail address"),
  OPERATOR_NAME: type('string').describe('the legal name for the privacy page'),
  OPERATOR_EMAIL: type('string.email').describe('the e-mail address for the privacy page'),
  HOST: 'string = "127.0.0.1"',
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  MERCADO_PAGO_API_URL: 'string.url.http = "https://api.mercadopago.com"',
  MERCADO_PAGO_TIMEOUT_MS: type('string.integer.parse').to('number > 0').default('8000'),
});

/** Each name takes the country code as a prefix, as in `MX_PRICE_PESOS`. */
const SellerEnvironment = type({
  PRICE_PESOS: type(/^[1-9]\d{0,6}(?:\.\d\d?)?$/).describe('an amount such as 99 or 99.50'),
  MERCADO_PAGO_ACCESS_TOKEN: 'string',
  MERCADO_PAGO_WEBHOOK_SECRET: 'string',
});

/** A Mercado Pago account, which collects in one country. */
interface SellerSettings {
  country: CountryCode;
  price: Centavos;
  accessToken: string;
  webhookSecret: string;
}

export type Settings = typeof ServerEnvironment.infer & { sellers: SellerSettings[] };

type Environment = Record<string, string | undefined>;

function omitEmptyValues(entries: [string, string | undefined][]): Environment {
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Null when `environment` has none of the country's variables. */
function parseSeller(country: CountryCode, environment: Environment): Result<SellerSettings, string> | null {
  const values = omitEmptyValues(
    SellerEnvironment.props.map(({ key }) => [key, environment[`${country}_${key}`]]),
  );
  if (Object.keys(values).length === 0) return null;

  const seller = SellerEnvironment(values);
  if (seller instanceof type.errors) return fail(seller.summary.replace(/^/gm, `${country}_`));
  return succeed({
    country,
    price: fromPesos(Number(seller.PRICE_PESOS)),
    accessToken: seller.MERCADO_PAGO_ACCESS_TOKEN,
    webhookSecret: seller.MERCADO_PAGO_WEBHOOK_SECRET,
  });
}

function parseSellers(environment: Environment): Result<SellerSettings[], string> {
  const results = COUNTRY_CODES.flatMap((country) => parseSeller(country, environment) ?? []);
  if (results.length === 0) {
    const groups = COUNTRY_CODES.map((country) =>
      SellerEnvironment.props.map(({ key }) => `${country}_${key}`).join(', '),
    );
    return fail(`At least one country must be set: ${groups.join('; or ')}`);
  }
  const problems = results.flatMap((result) => (result.ok ? [] : result.error));
  if (problems.length > 0) return fail(problems.join('\n'));
  return succeed(results.flatMap((result) => (result.ok ? result.value : [])));
}

/** The failure names every missing or invalid variable, one a line, and quotes no value. */
export function parseSettings(environment: Environment): Result<Settings, string> {
  const server = ServerEnvironment(omitEmptyValues(Object.entries(environment)));
  const sellers = parseSellers(environment);
  if (server instanceof type.errors) {
    return fail(sellers.ok ? server.summary : `${server.summary}\n${sellers.error}`);
  }
  return sellers.ok ? succeed({ ...server, sellers: sellers.value }) : sellers;
}
