import type { Drive } from './open-test-drive';

/** Lists each text that overflows its box, and each word or amount that leaves the window or is split over lines. */
export function listClippedTexts({ app }: Drive): Promise<string[]> {
  return app.locator('body').evaluate((body) => {
    const clippedTexts: string[] = [];
    for (const element of body.querySelectorAll(':not(svg, svg *)')) {
      if (!element.checkVisibility()) continue;
      const isOverflowing = element.scrollWidth > element.clientWidth;
      if (element instanceof HTMLInputElement && isOverflowing) clippedTexts.push(element.value);

      const text = element.firstChild;
      if (!(text instanceof Text)) continue;
      if (isOverflowing) clippedTexts.push(text.data);
      for (const { 0: word, index } of text.data.matchAll(/[^ \n]+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (left < 0 || right > innerWidth || range.getClientRects().length > 1) clippedTexts.push(word);
      }
    }
    return clippedTexts;
  });
}
