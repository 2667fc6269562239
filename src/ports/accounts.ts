import type { AccountSession } from '../../contract/accounts';
import type { Language } from '../domain/countries';
import type { LocalDate } from '../domain/local-date';
import type { ServerResult } from './server-result';

export interface Accounts {
  requestCode(email: string, language: Language): ServerResult<unknown>;
  verifyCode(email: string, code: string): ServerResult<AccountSession>;
  signOut(token: string): ServerResult<unknown>;
  signOutOtherPhones(token: string): ServerResult<unknown>;
  /** Also cancels the subscription's renewal and removes the backup. */
  deleteAccount(token: string): ServerResult<unknown>;
  /** Returns the union of `dates` and the account's trial dates. */
  mergeTrialDates(token: string, dates: LocalDate[]): ServerResult<{ dates: LocalDate[] }>;
  getPrivacyUrl(language: Language): string;
}
