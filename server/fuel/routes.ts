import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { CountryField } from '../../contract/fields';
import { FUEL_SNAPSHOT_ROUTE } from '../../contract/fuel';
import { ApiError } from '../http/api-error';
import { parseInput } from '../http/endpoints';
import type { SnapshotStore } from './snapshot-store';

const RouteParameters = type({ country: CountryField });

export function registerFuelRoutes(app: FastifyInstance, store: Pick<SnapshotStore, 'findSnapshot'>): void {
  app.get(FUEL_SNAPSHOT_ROUTE, async ({ params, headers }, reply) => {
    const { country } = parseInput(RouteParameters, params);
    const snapshot = await store.findSnapshot(country);
    if (!snapshot) throw new ApiError('notFound', `No fuel feed of ${country} has been imported yet.`);

    reply.headers({ etag: snapshot.etag, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(snapshot.etag)) return reply.status(304).send();

    reply.type('application/json; charset=utf-8');
    if (!negotiate(headers['accept-encoding'] ?? '', ['gzip'])) return promisify(gunzip)(snapshot.gzipBody);
    return reply.header('content-encoding', 'gzip').send(snapshot.gzipBody);
  });
}
