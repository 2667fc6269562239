import type { Store } from '../../store/store';
import type { JudgedOffer, TripService } from '../ledger/trips';
import type { Undo } from '../ledger/undo';

type Dependencies = { store: Store; trips: TripService };

/** Holds judged offers in memory until the driver answers. Only their count is stored. */
export function createOfferQueue({ store, trips }: Dependencies) {
  const unansweredCount = store.createDeviceValue<number>('unansweredOfferCount');
  const offersById = new Map<string, JudgedOffer>();
  let lostOfferCount = unansweredCount.getValue() ?? 0;
  let bubbleOfferId: string | null = null;

  const saveCount = () => unansweredCount.setValue(lostOfferCount + offersById.size);

  /** Runs `work` in the transaction that removes `offers`. If it throws, the offers stay. */
  function removeOffers(offers: JudgedOffer[], work: () => Undo | undefined): Undo {
    const restoreOffers = () => {
      for (const offer of offers) offersById.set(offer.id, offer);
    };
    for (const { id } of offers) offersById.delete(id);
    try {
      const undoWork = store.runTransaction(() => {
        saveCount();
        return work();
      });
      return () =>
        store.runTransaction(() => {
          undoWork?.();
          restoreOffers();
          saveCount();
        });
    } catch (error) {
      restoreOffers();
      throw error;
    }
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

    takeOffer: (offer: JudgedOffer) => removeOffers([offer], () => trips.recordTrip(offer)),
    discardOffers: (offers: JudgedOffer[]) => removeOffers(offers, () => undefined),

    /** How many offers were unanswered when the previous process ended. */
    getLostOfferCount: () => lostOfferCount,

    dismissLostOffers(): void {
      lostOfferCount = 0;
      saveCount();
    },

    /** Writes nothing: for use just before the database is erased. */
    clearOffers(): void {
      offersById.clear();
      lostOfferCount = 0;
    },
  };
}

export type OfferQueue = ReturnType<typeof createOfferQueue>;
