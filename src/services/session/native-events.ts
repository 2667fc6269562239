import { type } from 'arktype';
import type { NumberRange } from '../../domain/countries';
import { TRIP_KM_RANGE, TRIP_MINUTES_RANGE } from '../../domain/input/limits';
import type { Offer } from '../../domain/offer';
import { BUBBLE_SIGNAL_CODES, CAPTURE_SIGNAL_CODES } from '../../ports/offer-reader';

const MIN_TRIP_KM = 0.001;
const legKm = type.number.atLeast(0).atMost(TRIP_KM_RANGE.max);
const legMinutes = type('number.integer').atLeast(0).atMost(TRIP_MINUTES_RANGE.max);

const offerEventSchema = type({
  '+': 'reject',
  platform: "'a' | 'b'",
  fare: 'number',
  pickupKm: legKm,
  tripKm: legKm.atLeast(MIN_TRIP_KM),
  pickupMin: legMinutes,
  tripMin: legMinutes.atLeast(1),
});

const signalEventSchema = type({ code: type.enumerated(...BUBBLE_SIGNAL_CODES), offerId: 'string' }).or({
  code: type.enumerated(...CAPTURE_SIGNAL_CODES),
});

export type Signal = typeof signalEventSchema.infer;

export function isOfferEvent(event: unknown, fareRange: NumberRange): event is Offer {
  return offerEventSchema.allows(event) && event.fare >= fareRange.min && event.fare <= fareRange.max;
}

export function isSignalEvent(event: unknown): event is Signal {
  return signalEventSchema.allows(event);
}
