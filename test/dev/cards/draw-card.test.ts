import { afterAll, describe, expect, test } from 'vitest';
import { type CardOptions, drawCard } from '../../../dev/cards/draw-card';
import { getSampleOffer } from '../../../dev/cards/sample-offers';
import { startReaderHost } from '../../../dev/reader-host/start-reader-host';
import { getLocalization } from '../../../src/i18n/localization';
import { createCaptureConfig } from '../../../src/services/session/bubble-content';
import { SESSION_STATUS } from '../../support/reader-fixtures';

const host = await startReaderHost();

afterAll(host.close);

async function readCard(options: Pick<CardOptions, 'offer' | 'country' | 'isCutOff'>) {
  const { lines, boxes } = drawCard({ ...options, colorScheme: 'light', widthPx: 720 });
  const config = createCaptureConfig(getLocalization('es', options.country));
  await host.send({ nowMs: 0, command: { type: 'startCapture', config, status: SESSION_STATUS } });
  return (await host.send({ nowMs: 0, command: { type: 'readFrame', lines, boxes } })).events;
}

describe.each([
  { platform: 'a', country: 'MX' },
  { platform: 'b', country: 'MX' },
  { platform: 'a', country: 'AR' },
  { platform: 'b', country: 'AR' },
] as const)('platform $platform in $country', ({ platform, country }) => {
  test.each(['good', 'poor'] as const)('the core reads the %s sample', async (kind) => {
    const offer = { platform, ...getSampleOffer(kind, country) };

    expect(await readCard({ offer, country })).toEqual([{ name: 'offer', body: offer }]);
  });

  test('the core reads centavos, metres and hours', async () => {
    const fare = country === 'MX' ? 1234.56 : 61_234.5;
    const offer = { platform, fare, pickupKm: 0.4, pickupMin: 2, tripKm: 68.3, tripMin: 85 };

    expect(await readCard({ offer, country })).toEqual([{ name: 'offer', body: offer }]);
  });

  test('a cut-off card is unreadable', async () => {
    const offer = { platform, ...getSampleOffer('cutOff', country) };

    expect(await readCard({ offer, country, isCutOff: true })).toEqual([
      { name: 'signal', body: { code: 'unreadable' } },
    ]);
  });
});
