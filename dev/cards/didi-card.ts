import { toMetres } from '../../src/domain/units';
import { ADDRESSES, formatFareDigits, type LayOutCard } from './card-layout';

const ACCENT_COLOR = '#D9540B';
const PICKUP_COLOR = '#12A37A';

export const layOutDidiCard: LayOutCard = (offer, country, { sheet, land, text, muted }) => {
  const locale = `es-${country}`;
  const fare = `$${formatFareDigits(offer.fare, country, locale)}`;
  const leg = { x: 46, fontSize: 16, color: text, isBold: true };
  const address = { x: 46, fontSize: 13, color: muted };
  return {
    shapes: `
      <rect y="350" width="360" height="320" rx="22" fill="${sheet}"/>
      <rect x="160" y="358" width="40" height="4" rx="2" fill="${land}"/>
      <path d="M20 452H340" stroke="${land}"/>
      <circle cx="26" cy="475" r="4" fill="${PICKUP_COLOR}"/>
      <circle cx="26" cy="525" r="4" fill="${ACCENT_COLOR}"/>
      <rect x="20" y="572" width="320" height="50" rx="25" fill="${ACCENT_COLOR}"/>`,
    texts: [
      { text: fare, x: 20, baseline: 410, fontSize: 38, color: text, isBold: true },
      { text: 'Pago en efectivo', x: 20, baseline: 436, fontSize: 13, color: muted },
      { ...leg, text: formatLeg(offer.pickupMin, offer.pickupKm, locale), baseline: 480 },
      { ...address, text: ADDRESSES[country].pickup, baseline: 500 },
      { ...leg, text: formatLeg(offer.tripMin, offer.tripKm, locale), baseline: 530 },
      { ...address, text: ADDRESSES[country].destination, baseline: 550 },
      {
        text: `Aceptar ${fare}`,
        x: 180,
        baseline: 603,
        fontSize: 17,
        color: '#FFFFFF',
        isBold: true,
        isCentered: true,
      },
    ],
    tripLegTop: 511,
  };
};

function formatLeg(minutes: number, km: number, locale: string): string {
  const distance =
    km < 1 ? `${toMetres(km)}m` : `${km.toLocaleString(locale, { maximumFractionDigits: 1 })}km`;
  return `${minutes}min (${distance})`;
}
