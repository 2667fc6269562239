import { expect, test } from './support/fixture';
import { listAxeViolations } from './support/list-axe-violations';
import { listClippedTexts } from './support/list-clipped-texts';
import type { Drive } from './support/open-test-drive';
import { TOUR_OPTIONS, tourScreens } from './support/screen-tour';

async function listSeriousViolations({ app }: Drive) {
  const violations = await listAxeViolations(app.locator('body'));
  return violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
}

for (const options of [
  { colorScheme: 'light', language: 'es' },
  { colorScheme: 'dark', language: 'en' },
] as const) {
  test(`axe finds nothing serious on any ${options.colorScheme} screen`, async ({ openDrive }) => {
    const drive = await openDrive({ ...TOUR_OPTIONS, ...options });

    // Polled, because a toast or a dialog has low contrast while it fades in.
    for await (const screenText of tourScreens(drive))
      await expect.poll(() => listSeriousViolations(drive), screenText).toEqual([]);
  });
}

test('no screen clips seven-digit Argentine amounts at 320 px', async ({ openDrive }) => {
  const drive = await openDrive({ ...TOUR_OPTIONS, country: 'AR', viewport: { width: 320, height: 672 } });

  // Polled, because a figure shrinks only after its first layout.
  for await (const screenText of tourScreens(drive))
    await expect.poll(() => listClippedTexts(drive), screenText).toEqual([]);
});
