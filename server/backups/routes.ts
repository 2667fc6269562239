import type { FastifyInstance, FastifyRequest } from 'fastify';
import { BACKUP_ENDPOINTS } from '../../contract/backups';
import { readSession } from '../accounts/sessions';
import type { Database } from '../database/database';
import { addEndpoint } from '../http/endpoints';
import { pullBackup } from './pull-backup';
import { pushBackup } from './push-backup';
import { assertRevisionSent, saveSentRevision } from './sent-revision';

export function registerBackupRoutes(app: FastifyInstance, database: Database): void {
  async function handleSync<Reply extends { revision: number }>(
    request: FastifyRequest,
    phoneRevision: number,
    createReply: (accountId: string) => Promise<Reply>,
  ): Promise<Reply> {
    const session = await readSession(database, request);
    assertRevisionSent(session, phoneRevision);
    const reply = await createReply(session.accountId);
    await saveSentRevision(database, session, reply.revision);
    return reply;
  }

  addEndpoint(app, BACKUP_ENDPOINTS.pull, (input, request) =>
    handleSync(request, input.afterRevision, (accountId) => pullBackup(database, accountId, input)),
  );
  addEndpoint(app, BACKUP_ENDPOINTS.push, (input, request) =>
    handleSync(request, input.baseRevision, (accountId) => pushBackup(database, accountId, input)),
  );
}
