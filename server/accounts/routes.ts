import type { FastifyInstance } from 'fastify';
import { ACCOUNT_ENDPOINTS } from '../../contract/accounts';
import { TRIAL_ENDPOINTS } from '../../contract/trial';
import { addEndpoint } from '../http/endpoints';
import { getClientKey } from '../http/rate-limiter';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';
import { authenticateRequest, createSession, revokeOtherSessions, revokeSession } from './sessions';
import { mergeTrialDates } from './trial-dates';

export function registerAccountRoutes(app: FastifyInstance, services: Services): void {
  const { database, codes } = services;

  addEndpoint(app, ACCOUNT_ENDPOINTS.requestCode, async ({ email, language }, request) => {
    await codes.issueCode({ purpose: 'signIn', email, language }, getClientKey(request));
    return {};
  });

  addEndpoint(app, ACCOUNT_ENDPOINTS.verifyCode, async ({ email, code }, request) => {
    await codes.redeemCode({ purpose: 'signIn', email, code }, getClientKey(request));
    return createSession(database, email);
  });

  addEndpoint(app, ACCOUNT_ENDPOINTS.signOut, async (_input, request) => {
    await revokeSession(database, request);
    return {};
  });

  addEndpoint(app, ACCOUNT_ENDPOINTS.signOutOtherPhones, async (_input, request) => {
    await revokeOtherSessions(database, request);
    return {};
  });

  addEndpoint(app, ACCOUNT_ENDPOINTS.deleteAccount, async (_input, request) => {
    await deleteAccount(services, await authenticateRequest(database, request));
    return {};
  });

  addEndpoint(app, TRIAL_ENDPOINTS.mergeDates, async ({ dates }, request) => {
    const accountId = await authenticateRequest(database, request);
    return { dates: await mergeTrialDates(database, accountId, dates) };
  });
}
