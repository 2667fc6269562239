import type { Store } from '../../store/store';
import type { JudgedOffer, TripService } from '../ledger/trips';
import type { Undo } from '../ledger/undo';

type Dependencies = { store: Store; trips: TripService };

/** Holds judged offers in memory until the driver answers. Only their count is stored. */
export function createOfferQueue({ store, trips }: Dependencies) {
  const unansweredCount = store.createDeviceValue<number>('unansweredOfferCount');
  let offersById = new Map<string, JudgedOffer>();
  let lostOfferCount = unansweredCount.getValue() ?? 0;
  let bubbleOfferId: string | null = null;

  const saveCount = () => unansweredCount.setValue(lostOfferCount + offersById.size);

  /** Runs `work` in a transaction, and rolls `offersById` back with it. */
  function updateOffers<Value>(work: () => Value): Value {
    const previousOffersById = new Map(offersById);
    try {
      return store.runTransaction(() => {
        const value = work();
        saveCount();
        return value;
      });
    } catch (error) {
      offersById = previousOffersById;
      throw error;
    }
  }

  function takeOffer(offer: JudgedOffer): Undo {
    const undoTrip = updateOffers(() => {
      offersById.delete(offer.id);
      return trips.recordTrip(offer);
    });
    return () =>
      updateOffers(() => {
        undoTrip();
        offersById.set(offer.id, offer);
      });
  }

  function discardOffers(offers: JudgedOffer[]): Undo {
    updateOffers(() => {
      for (const { id } of offers) offersById.delete(id);
    });
    return () =>
      updateOffers(() => {
        for (const offer of offers) offersById.set(offer.id, offer);
      });
  }

  return {
    addBubbleOffer(offer: JudgedOffer): void {
      offersById.set(offer.id, offer);
      bubbleOfferId = offer.id;
      saveCount();
    },

    /** Moves the bubble's offer to the waiting list. `offerId` guards against a late signal. */
    releaseBubbleOffer(offerId = bubbleOfferId): void {
      if (offerId !== bubbleOfferId) return;
      bubbleOfferId = null;
      store.changes.notifyListeners();
    },

    findOffer: (offerId: string) => offersById.get(offerId) ?? null,

    /** Newest first. */
    listWaitingOffers: () =>
      [...offersById.values()]
        .filter(({ id }) => id !== bubbleOfferId)
        .sort((first, second) => second.judgedAt - first.judgedAt),

    takeOffer,
    discardOffers,

    /** How many offers were unanswered when the previous process ended. */
    getLostOfferCount: () => lostOfferCount,

    dismissLostOffers(): void {
      unansweredCount.setValue(offersById.size);
      lostOfferCount = 0;
      store.changes.notifyListeners();
    },

    /** Writes nothing: for use just before the database is erased. */
    clearOffers(): void {
      offersById.clear();
      lostOfferCount = 0;
    },
  };
}

export type OfferQueue = ReturnType<typeof createOfferQueue>;
