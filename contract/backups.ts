import { type } from 'arktype';
import type { Endpoint } from './endpoint';
import { CountryField, EpochMsField, LocalDateField } from './fields';

/** Sizes of units and of the whole backup count the UTF-8 bytes of `document`. */
export const BACKUP_LIMITS = {
  maxUnitBytes: 500_000,
  maxUnitsPerPush: 200,
  /** The JSON body of a push, in which escaping can double the size of a document. */
  maxRequestBytes: 2_000_000,
  /** Ten years of driving take about 35 MB. */
  maxTotalBytes: 100_000_000,
  maxUnitCount: 15_000,
} as const;

export const SETTINGS_UNIT_KEY = 'settings';

/** Counts the units that the account has pushed. 0 stands for no backup. */
const Revision = type('0 <= number.integer <= 2147483647');

export const BackupUnit = type({
  key: LocalDateField.or(type.unit(SETTINGS_UNIT_KEY)),
  formatVersion: '1 <= number.integer <= 32767',
  /** Serialized by the app. The server never parses it. */
  document: 'string',
});
export type BackupUnit = typeof BackupUnit.infer;

export const BackupPage = type({
  /** Null when the account has no backup, as is `savedAt`. */
  country: CountryField.or('null'),
  savedAt: EpochMsField.or('null'),
  units: BackupUnit.array(),
  /** The next pull's `afterRevision`. After the last page, also the next push's `baseRevision`. */
  revision: Revision,
  /** The units in later pages. 0 on the last page. */
  remainingUnitCount: 'number.integer >= 0',
});
export type BackupPage = typeof BackupPage.infer;

export const BackupPush = type({
  country: CountryField,
  baseRevision: Revision,
  units: BackupUnit.array()
    .atLeastLength(1)
    .atMostLength(BACKUP_LIMITS.maxUnitsPerPush)
    .narrow(
      (units, context) =>
        new Set(units.map((unit) => unit.key)).size === units.length || context.mustBe('unique by key'),
    ),
});
export type BackupPush = typeof BackupPush.infer;

export const BackupReceipt = type({ revision: Revision, savedAt: EpochMsField });
export type BackupReceipt = typeof BackupReceipt.infer;

export const BACKUP_ENDPOINTS = {
  /** Returns the units that changed after `afterRevision`. A phone with no country yet omits `country`. */
  pull: {
    method: 'GET',
    path: '/v1/backup',
    requiresSession: true,
    request: type({
      afterRevision: type('number | string.integer.parse').to(Revision),
      'country?': CountryField,
    }),
    response: BackupPage,
  },
  /** Replaces the given units, all or none, provided that `baseRevision` is the account's revision. */
  push: {
    method: 'POST',
    path: '/v1/backup',
    requiresSession: true,
    request: BackupPush,
    response: BackupReceipt,
    maxRequestBytes: BACKUP_LIMITS.maxRequestBytes,
  },
} as const satisfies Record<string, Endpoint>;
