import { beforeAll, expect, test } from 'vitest';
import { readRenderedCards } from '../../../bench/reader/rendered-cards';
import { readRecordings } from '../../../dev/recognition/read-recordings';
import { LANGUAGES } from '../../../src/domain/countries';
import { getLocalization } from '../../../src/i18n/localization';

// Compiles the reader under the hook's longer timeout.
beforeAll(() => readRecordings([]));

function listTexts(messages) {
  if (typeof messages === 'function') return [messages('$76.50', 76, 182)];
  return typeof messages === 'string' ? [messages] : Object.values(messages).flatMap(listTexts);
}

test('reads light and dark cards of both apps from pixels', { timeout: 300_000 }, async () => {
  expect(await readRenderedCards(4)).toEqual(['right', 'right', 'right', 'right']);
});

test.each(LANGUAGES)('no text of our bubble in %s looks like a card', async (language) => {
  const frames = listTexts(getLocalization(language, 'MX').messages.bubble).map((text) => ({
    ms: 0,
    lines: ['$76.50', text, '25 min', '12.0 km', '14 min • 5.2 km'],
  }));
  expect(await readRecordings([{ country: 'MX', frames }])).toEqual([{ offers: [], unreadable: false }]);
});

test.each(LANGUAGES)('our bubble in %s does not change the card beneath it', async (language) => {
  const bubbleLines = listTexts(getLocalization(language, 'MX').messages.bubble);
  const lines = [...bubbleLines, '$86.40', '4 min (1.2 km)', '23 min (9.6 km)'];
  const [{ offers }] = await readRecordings([{ country: 'MX', frames: [{ ms: 0, lines }] }]);
  expect(offers).toMatchObject([{ fare: 86.4, pickupKm: 1.2, tripKm: 9.6, pickupMin: 4, tripMin: 23 }]);
});
