import { ACCOUNT_ENDPOINTS } from '../../../contract/accounts';
import { PAGE_PATHS } from '../../../contract/pages';
import { TRIAL_ENDPOINTS } from '../../../contract/trial';
import type { Accounts } from '../../ports/accounts';
import type { HttpClient } from './http-client';

export function createHttpAccounts({ callEndpoint, createUrl }: HttpClient): Accounts {
  return {
    requestCode: (email, language) => callEndpoint(ACCOUNT_ENDPOINTS.requestCode, { email, language }),
    verifyCode: (email, code) => callEndpoint(ACCOUNT_ENDPOINTS.verifyCode, { email, code }),
    signOut: (token) => callEndpoint(ACCOUNT_ENDPOINTS.signOut, {}, { token }),
    signOutOtherPhones: (token) => callEndpoint(ACCOUNT_ENDPOINTS.signOutOtherPhones, {}, { token }),
    deleteAccount: (token) => callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {}, { token }),
    mergeTrialDates: (token, dates) => callEndpoint(TRIAL_ENDPOINTS.mergeDates, { dates }, { token }),
    getPrivacyUrl: (language) => createUrl(PAGE_PATHS.privacy, { language }),
  };
}
