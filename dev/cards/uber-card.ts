import { ADDRESSES, formatFareDigits, type LayOutCard } from './card-layout';

const ACCENT_COLOR = '#2563D9';

export const layOutUberCard: LayOutCard = (offer, country, { sheet, land, text, muted }) => {
  const fare = `${country === 'AR' ? 'ARS' : '$'}${formatFareDigits(offer.fare, country, 'es-MX')}`;
  const leg = { x: 54, fontSize: 16, color: text, isBold: true };
  const address = { x: 54, fontSize: 13, color: muted };
  return {
    shapes: `
      <rect x="10" y="346" width="340" height="284" rx="16" fill="${sheet}" stroke="${ACCENT_COLOR}" stroke-width="2"/>
      <rect x="28" y="360" width="84" height="24" rx="6" fill="${land}"/>
      <path d="M28 462H332" stroke="${land}"/>
      <path d="M34 483V529" stroke="${text}" stroke-width="2"/>
      <circle cx="34" cy="483" r="4" fill="${text}"/>
      <rect x="30" y="525" width="8" height="8" fill="${text}"/>
      <rect x="28" y="570" width="304" height="46" rx="8" fill="${ACCENT_COLOR}"/>`,
    texts: [
      { text: 'Exclusivo', x: 70, baseline: 377, fontSize: 13, color: text, isCentered: true },
      { text: fare, x: 28, baseline: 426, fontSize: 38, color: text, isBold: true },
      { text: '4.92 (318)', x: 28, baseline: 450, fontSize: 13, color: muted },
      { ...leg, text: `A ${formatLeg(offer.pickupMin, offer.pickupKm)}`, baseline: 488 },
      { ...address, text: ADDRESSES[country].pickup, baseline: 507 },
      { ...leg, text: `Viaje: ${formatLeg(offer.tripMin, offer.tripKm)}`, baseline: 534 },
      { ...address, text: ADDRESSES[country].destination, baseline: 553 },
      {
        text: 'Aceptar',
        x: 180,
        baseline: 599,
        fontSize: 17,
        color: '#FFFFFF',
        isBold: true,
        isCentered: true,
      },
    ],
    tripLegTop: 516,
  };
};

function formatLeg(minutes: number, km: number): string {
  const duration = minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return `${duration} (${km.toFixed(1)} km)`;
}
