import type { CountryCode } from '../../src/domain/countries';
import type { Offer } from '../../src/domain/offer';

export type OfferNumbers = Omit<Offer, 'platform'>;

export const SAMPLE_KINDS = ['good', 'poor', 'cutOff'] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

const MEXICAN_SAMPLES: Record<SampleKind, OfferNumbers> = {
  good: { fare: 100, pickupKm: 2, tripKm: 10, pickupMin: 5, tripMin: 20 },
  poor: { fare: 58, pickupKm: 4.5, tripKm: 9.5, pickupMin: 12, tripMin: 28 },
  cutOff: { fare: 84, pickupKm: 1.4, tripKm: 7.2, pickupMin: 4, tripMin: 17 },
};

/** Argentine fares, goals and fuel prices are all roughly 100 times the Mexican ones. */
export const SAMPLE_MONEY_SCALES: Record<CountryCode, number> = { MX: 1, AR: 100 };

export function getSampleOffer(kind: SampleKind, country: CountryCode): OfferNumbers {
  const sample = MEXICAN_SAMPLES[kind];
  return { ...sample, fare: sample.fare * SAMPLE_MONEY_SCALES[country] };
}
