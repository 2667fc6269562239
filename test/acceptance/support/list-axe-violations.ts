import type { Locator } from '@playwright/test';
import axe from 'axe-core';

declare const window: { axe: typeof axe };

/** Scans the document of `body`, without its frames. Loading axe takes longer than a scan, so it stays loaded. */
export async function listAxeViolations(body: Locator) {
  if (!(await body.evaluate(() => 'axe' in window))) {
    await body.evaluate((_body, text) => {
      document.head.append(Object.assign(document.createElement('script'), { text }));
    }, axe.source);
  }
  const { violations } = await body.evaluate(() =>
    window.axe.run({ iframes: false, preload: false, reporter: 'no-passes' }),
  );
  return violations.flatMap(({ id, impact, nodes }) => nodes.map(({ html }) => ({ id, impact, html })));
}
