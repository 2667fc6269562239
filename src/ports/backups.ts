import type { BackupPage, BackupPush, BackupReceipt } from '../../contract/backups';
import type { CountryCode } from '../domain/countries';
import type { ServerResult } from './server-result';

export interface Backups {
  /** `country` is null on a phone that has not confirmed one. */
  pullPage(token: string, afterRevision: number, country: CountryCode | null): ServerResult<BackupPage>;
  pushUnits(token: string, push: BackupPush): ServerResult<BackupReceipt>;
}
