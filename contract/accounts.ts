import { type } from 'arktype';
import { type Endpoint, NoFields } from './endpoint';
import { EmailField, LanguageField, SignInCodeField } from './fields';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const AccountSession = type({ token: 'string > 0', userId: 'string > 0', email: 'string > 0' });
export type AccountSession = typeof AccountSession.infer;

export const ACCOUNT_ENDPOINTS = {
  /** Gives the same reply for known and unknown addresses. A new code replaces the previous one. */
  requestCode: {
    method: 'POST',
    path: '/v1/sign-in-codes',
    requiresSession: false,
    request: type({ email: EmailField, language: LanguageField }),
    response: NoFields,
  },
  /** Creates the account on its first sign-in. */
  verifyCode: {
    method: 'POST',
    path: '/v1/session',
    requiresSession: false,
    request: type({ email: EmailField, code: SignInCodeField }),
    response: AccountSession,
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/session',
    requiresSession: true,
    request: NoFields,
    response: NoFields,
  },
  signOutOtherPhones: {
    method: 'DELETE',
    path: '/v1/other-sessions',
    requiresSession: true,
    request: NoFields,
    response: NoFields,
  },
  /** A token never expires, so `unauthorized` on a retry means that the account is gone or the token was revoked. */
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/account',
    requiresSession: true,
    request: NoFields,
    response: NoFields,
  },
} as const satisfies Record<string, Endpoint>;
