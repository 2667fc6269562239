import type { CountryCode } from '../../src/domain/countries';
import type { Offer } from '../../src/domain/offer';
import type { PixelBox, RecognizedText } from '../recognition/recognize-text';
import {
  CARD_PALETTES,
  type CardPalette,
  type CardText,
  type ColorScheme,
  SCREEN_HEIGHT,
  SCREEN_WIDTH,
} from './card-layout';
import { layOutDidiCard } from './didi-card';
import { layOutUberCard } from './uber-card';

const LAYOUTS = { a: layOutUberCard, b: layOutDidiCard };

/** Typical metrics of a sans-serif font, as fractions of the font size. */
const GLYPH_METRICS = { width: 0.53, ascent: 0.8, descent: 0.2 };

export interface CardOptions {
  offer: Offer;
  country: CountryCode;
  colorScheme: ColorScheme;
  widthPx: number;
  /** Slides the card down until its trip leg is off the screen. */
  isCutOff?: boolean;
}

/** Draws a whole 9:16 phone screen, and lists its text as flawless recognition would. */
export function drawCard({
  offer,
  country,
  colorScheme,
  widthPx,
  isCutOff,
}: CardOptions): RecognizedText & { svg: string } {
  const palette = CARD_PALETTES[colorScheme];
  const { shapes, texts, tripLegTop } = LAYOUTS[offer.platform](offer, country, palette);
  const offsetY = isCutOff ? SCREEN_HEIGHT - tripLegTop : 0;
  const visibleTexts = texts.filter(({ baseline }) => baseline + offsetY < SCREEN_HEIGHT);
  const scale = widthPx / SCREEN_WIDTH;
  const heightPx = Math.round(SCREEN_HEIGHT * scale);
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}"
      viewBox="0 0 ${SCREEN_WIDTH} ${SCREEN_HEIGHT}" font-family="Roboto, Arial, sans-serif">
      ${drawMap(palette)}
      <g transform="translate(0 ${offsetY})">${shapes}${visibleTexts.map(drawText).join('')}</g>
    </svg>`,
    size: [widthPx, heightPx],
    lines: visibleTexts.map(({ text }) => text),
    boxes: visibleTexts.map((text) => estimateBox({ ...text, baseline: text.baseline + offsetY }, scale)),
  };
}

function drawMap({ land, park, street, sheet, text }: CardPalette): string {
  return `
    <pattern id="blocks" width="56" height="44" patternUnits="userSpaceOnUse">
      <rect width="56" height="44" fill="${land}" stroke="${street}" stroke-width="4"/>
    </pattern>
    <g transform="rotate(-12 180 320)" fill="none" stroke-linejoin="round">
      <rect x="-120" y="-120" width="600" height="880" fill="url(#blocks)"/>
      <path d="M226 266h108v84H226zM2 46h108v40H2zM58 398h108v84H58z" fill="${park}"/>
      <path d="M-120 220H480M168 -120V760" stroke="${street}" stroke-width="12"/>
      <path d="M56 264V220H112V88H168V44" stroke="${text}" stroke-width="4"/>
      <path d="M56 252l10 24-10-6-10 6zM161 37h14v14h-14z" fill="${text}" stroke="${sheet}" stroke-width="2"/>
    </g>`;
}

function drawText({ text, x, baseline, fontSize, color, isBold, isCentered }: CardText): string {
  return `<text x="${x}" y="${baseline}" font-size="${fontSize}" fill="${color}"
    font-weight="${isBold ? 700 : 400}" text-anchor="${isCentered ? 'middle' : 'start'}">${text}</text>`;
}

function estimateBox({ text, x, baseline, fontSize, isCentered }: CardText, scale: number): PixelBox {
  const toPixels = (dp: number) => Math.round(dp * scale);
  const width = text.length * fontSize * GLYPH_METRICS.width;
  const left = isCentered ? x - width / 2 : x;
  return [
    toPixels(left),
    toPixels(baseline - fontSize * GLYPH_METRICS.ascent),
    toPixels(left + width),
    toPixels(baseline + fontSize * GLYPH_METRICS.descent),
  ];
}
