import {
  BACKUP_ENDPOINTS,
  type BackupPage,
  type BackupPush,
  type BackupUnit,
} from '../../../contract/backups';
import { shiftDate } from '../../../src/domain/local-date';
import type { ApiClient } from './api-client';

export function createDayUnit(dayIndex: number, document = `day ${dayIndex}`): BackupUnit {
  return { key: shiftDate('2020-01-01', dayIndex), formatVersion: 1, document };
}

export function createPush(baseRevision: number, ...units: BackupUnit[]): BackupPush {
  return { country: 'MX', baseRevision, units };
}

export async function pullAllPages(client: ApiClient, afterRevision = 0): Promise<BackupPage[]> {
  const page = await client.callEndpoint(BACKUP_ENDPOINTS.pull, { afterRevision });
  return page.remainingUnitCount === 0 ? [page] : [page, ...(await pullAllPages(client, page.revision))];
}

export async function pullAllUnits(client: ApiClient, afterRevision = 0): Promise<BackupUnit[]> {
  return (await pullAllPages(client, afterRevision)).flatMap((page) => page.units);
}
