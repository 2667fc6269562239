import { createHttpClient } from '../../src/adapters/http/http-client';
import { createHttpFuelFeed } from '../../src/adapters/http/http-fuel-feed';
import { fail, succeed } from '../../src/domain/result';
import type { Ports } from '../../src/ports/ports';
import { CAPITAL_POSITIONS } from '../../test/stand-ins/fixed-locator';
import { createPhoneFetch } from '../app/server-ports';
import { requestPermission } from '../phone/permissions';
import type { Phone } from '../phone/phone';

/** The real HTTP adapter against the dev host, and a phone that stands in its region's capital. */
export function createBrowserFuelPorts(
  { store, clock }: Phone,
  hostUrl: string,
): Pick<Ports, 'fuelFeed' | 'locator'> {
  const phoneFetch = createPhoneFetch(store);
  const client = createHttpClient(hostUrl, (url, init) =>
    phoneFetch(`${url}?phoneEpochMs=${clock.getEpochMs()}`, init),
  );

  return {
    fuelFeed: createHttpFuelFeed(client),
    locator: {
      async findApproximatePosition() {
        if (!(await requestPermission(store, 'location'))) return fail('denied');
        return succeed(CAPITAL_POSITIONS[store.getState().settings.region]);
      },
    },
  };
}
