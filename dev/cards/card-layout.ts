import type { CountryCode } from '../../src/domain/countries';
import type { Offer } from '../../src/domain/offer';

/** All coordinates of a layout are in dp, on a screen of this size. */
export const SCREEN_WIDTH = 360;
export const SCREEN_HEIGHT = 640;

export const CARD_PALETTES = {
  light: {
    land: '#E6E8EC',
    park: '#CBE5CD',
    street: '#FFFFFF',
    sheet: '#FFFFFF',
    text: '#14161A',
    muted: '#5B6068',
  },
  dark: {
    land: '#22262D',
    park: '#20382B',
    street: '#3B414B',
    sheet: '#121417',
    text: '#F5F6F7',
    muted: '#A9AFB8',
  },
};

export type ColorScheme = keyof typeof CARD_PALETTES;
export type CardPalette = (typeof CARD_PALETTES)[ColorScheme];

export interface CardText {
  text: string;
  /** The left edge, or the centre if `isCentered`. */
  x: number;
  baseline: number;
  fontSize: number;
  color: string;
  isBold?: boolean;
  isCentered?: boolean;
}

export interface CardLayout {
  /** SVG elements, drawn beneath the texts. */
  shapes: string;
  texts: CardText[];
  /** A cut-off card loses everything from here down. */
  tripLegTop: number;
}

export type LayOutCard = (offer: Offer, country: CountryCode, palette: CardPalette) => CardLayout;

export const ADDRESSES: Record<CountryCode, { pickup: string; destination: string }> = {
  MX: { pickup: 'Calle Durango, Roma Norte', destination: 'Av. Universidad, Coyoacán' },
  AR: { pickup: 'Av. Corrientes, Almagro', destination: 'Av. Cabildo, Belgrano' },
};

/** Mexican cards always show centavos, and Argentine cards only when there are some. */
export function formatFareDigits(fare: number, country: CountryCode, locale: string): string {
  const decimalCount = country === 'AR' && Number.isInteger(fare) ? 0 : 2;
  return fare.toLocaleString(locale, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}
