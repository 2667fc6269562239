import { ACCOUNT_ENDPOINTS } from '../../../contract/accounts';
import { BACKUP_ENDPOINTS } from '../../../contract/backups';
import type { Endpoint } from '../../../contract/endpoint';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import { TRIAL_ENDPOINTS } from '../../../contract/trial';
import { createDayUnit, createPush } from './backup-units';

export const ALL_ENDPOINTS: Endpoint[] = Object.values({
  ...ACCOUNT_ENDPOINTS,
  ...TRIAL_ENDPOINTS,
  ...SUBSCRIPTION_ENDPOINTS,
  ...BACKUP_ENDPOINTS,
});

/** Valid for every endpoint, because each ignores the fields that it does not declare. */
export const VALID_INPUT = {
  ...createPush(0, createDayUnit(0)),
  afterRevision: 0,
  dates: ['2027-01-01'],
  email: 'anyone@mail.example',
  payerEmail: 'anyone@mail.example',
  language: 'es',
  code: '123456',
};
