import type { Day } from '../../domain/day';
import type { GoalProgress } from '../../domain/goal';
import type { LocalDate } from '../../domain/local-date';
import { ZERO_CENTAVOS } from '../../domain/money';
import { calculateOffer, type OfferTotals } from '../../domain/offer';
import { correctTrip, type Trip, type TripCorrection } from '../../domain/trip';
import { type Judgement, judgeOffer } from '../../domain/verdict';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';
import type { DayService } from './days';
import type { PlanService } from './plans';
import { deleteWithUndo, saveWithUndo, type Undo } from './undo';

type Dependencies = Pick<Ports, 'clock' | 'device'> & {
  store: Store;
  settings: SettingsService;
  days: DayService;
  plans: PlanService;
};

export interface JudgedOffer extends Judgement {
  /** Becomes the trip's id, so that recording the offer twice stores one trip. */
  id: string;
  date: LocalDate;
  /** Epoch ms. */
  judgedAt: number;
}

export function createTripService({ store, clock, device, settings, days, plans }: Dependencies) {
  /** Requires a plan for `date`. Stores nothing. */
  function judgeTrip(date: LocalDate, totals: OfferTotals): JudgedOffer {
    const { withheldPercent, thresholds } = settings.getPreferences();
    const offer = calculateOffer(totals, plans.getEffectivePlan(date), withheldPercent);
    const day = days.getDay(date);
    const judgement = judgeOffer(offer, getProgress(day), thresholds, day.fuelMethod);
    return { ...judgement, id: device.createUuid(), date, judgedAt: clock.getEpochMs() };
  }

  function recordTrip({ id, date, judgedAt, verdict, offer }: JudgedOffer): Undo {
    const trip: Trip = {
      id,
      date,
      fare: offer.fare,
      withheld: offer.withheld,
      finalFare: null,
      tip: ZERO_CENTAVOS,
      distanceMetres: offer.distanceMetres,
      durationMin: offer.durationMin,
      fuelCost: offer.fuelCost,
      remainingAfter: ZERO_CENTAVOS,
      verdict,
      createdAt: judgedAt,
      cancelledAt: null,
    };
    return store.runTransaction(() => {
      plans.saveEffectiveFuelRate(date);
      const undo = saveWithUndo(store.trips, trip);
      // The remaining amount depends on the day's fuel method, so it is read from the day that holds the trip.
      store.trips.saveRecord({ ...trip, remainingAfter: getProgress(days.getDay(date)).remaining });
      return undo;
    });
  }

  /** Starts from the stored trip, since a screen's copy can be one write behind. */
  function updateTrip(id: string, update: (trip: Trip) => Trip): Undo {
    const trip = store.trips.findRecord(id);
    if (!trip) throw new Error(`No trip exists with id ${id}`);
    return saveWithUndo(store.trips, update(trip));
  }

  /** A final fare and a cancellation fee share `finalFare`, so either change clears it. */
  function setTripCancelled(id: string, isCancelled: boolean): Undo {
    const cancelledAt = isCancelled ? clock.getEpochMs() : null;
    return updateTrip(id, (trip) => ({ ...trip, finalFare: null, cancelledAt }));
  }

  return {
    judgeTrip,
    recordTrip,
    findTrip: store.trips.findRecord,
    correctTrip: (id: string, correction: TripCorrection) =>
      updateTrip(id, (trip) => correctTrip(trip, correction)),
    setTripCancelled,
    deleteTrip: (id: string) => deleteWithUndo(store.trips, id),
  };
}

export type TripService = ReturnType<typeof createTripService>;

function getProgress({ date, progress }: Day): GoalProgress {
  if (!progress) throw new Error(`No plan exists for date ${date}`);
  return progress;
}
