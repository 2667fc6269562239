import type { FastifyInstance } from 'fastify';
import { BACKUP_ENDPOINTS } from '../../contract/backups';
import { authenticateRequest } from '../accounts/sessions';
import type { Database } from '../database/database';
import { addEndpoint } from '../http/endpoints';
import { pullBackup } from './pull-backup';
import { pushBackup } from './push-backup';

export function registerBackupRoutes(app: FastifyInstance, database: Database): void {
  addEndpoint(app, BACKUP_ENDPOINTS.pull, async (input, request) =>
    pullBackup(database, await authenticateRequest(database, request), input),
  );
  addEndpoint(app, BACKUP_ENDPOINTS.push, async (input, request) =>
    pushBackup(database, await authenticateRequest(database, request), input),
  );
}
