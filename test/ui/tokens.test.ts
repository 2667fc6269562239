import { describe, expect, test } from 'vitest';
import { bubblePalette, cautionColors, darkColors, lightColors, signColors } from '../../src/ui/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BUBBLE_CONTRAST = 7;
const TEXT_COLOR_NAMES = ['text', 'secondaryText', 'action', 'positive', 'negative'] as const;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast of #767676 on white is 4.54', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
  test.each(TEXT_COLOR_NAMES)('%s has 4.5:1 on the background and on a surface', (name) => {
    expect(getContrast(colors[name], colors.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(TEXT_COLOR_NAMES)('%s has 4.5:1 on a sign panel', (name) => {
    expect(getContrast(signColors[name], colors.sign)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the label of a primary button has 4.5:1', () => {
    expect(getContrast(colors.onAction, colors.action)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each([
  ['text', 'background'],
  ['text', 'surface'],
  ['onAction', 'action'],
] as const)('on a caution notice, %s on %s has 4.5:1', (foreground, background) => {
  const contrast = getContrast(cautionColors[foreground], cautionColors[background]);
  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  ['text', 'background'],
  ['secondaryText', 'background'],
  ['green', 'background'],
  ['red', 'background'],
  ['text', 'buttonSurface'],
  ['onVerdict', 'green'],
  ['onVerdict', 'red'],
  ['onVerdict', 'text'],
] as const)('on the bubble, %s on %s has 7:1', (foreground, background) => {
  const contrast = getContrast(bubblePalette[foreground], bubblePalette[background]);
  expect(contrast).toBeGreaterThanOrEqual(MIN_BUBBLE_CONTRAST);
});
