import { COUNTRIES } from '../../domain/countries';
import { sumOfferLegs } from '../../domain/offer';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { DayService } from '../ledger/days';
import type { TripService } from '../ledger/trips';
import type { SettingsService } from '../settings';
import { createOfferContent } from './bubble-content';
import { isOfferEvent, isSignalEvent, type Signal } from './native-events';
import type { OfferQueue } from './offer-queue';
import type { SessionLog } from './session-log';
import type { SessionNotices } from './session-notices';
import type { SessionRunner } from './session-runner';

type Dependencies = Pick<Ports, 'device' | 'offerReader'> & {
  store: Store;
  settings: SettingsService;
  days: DayService;
  trips: TripService;
  session: SessionRunner;
  sessionLog: SessionLog;
  offers: OfferQueue;
  notices: SessionNotices;
};

/**
 * Routes native events to the session. Every handler is synchronous, because Android freezes timers
 * and unmounts React while the driver is in another app.
 */
export function startEventDispatcher(dependencies: Dependencies): void {
  const { device, offerReader, store, settings, days, trips, session, sessionLog, offers, notices } =
    dependencies;
  const { runReportingFailure } = notices;

  function handleOffer(event: unknown): void {
    if (!sessionLog.isCapturing()) return;
    const localization = settings.getLocalization();
    if (!isOfferEvent(event, COUNTRIES[localization.country].plausibleFarePesos)) {
      offerReader.showUnreadable();
      return;
    }
    const offer = trips.judgeTrip(days.getCurrentDate(), sumOfferLegs(event));
    offerReader.showOffer(event, createOfferContent(offer, localization));
    notices.dismissNotice('cannotSee');
    offers.addBubbleOffer(offer);
  }

  function handleTook(offerId: string): void {
    const offer = offers.findOffer(offerId);
    if (offer) runReportingFailure(() => offers.takeOffer(offer));
    const isSaved = trips.findTrip(offerId) !== null;
    offerReader.showSaveResult(offerId, isSaved);
    if (!isSaved) offers.releaseBubbleOffer(offerId);
  }

  function handleSkipped(offerId: string): void {
    const offer = offers.findOffer(offerId);
    if (offer) offers.discardOffers([offer]);
  }

  function handleSignal(signal: Signal): void {
    switch (signal.code) {
      case 'took':
        handleTook(signal.offerId);
        break;
      case 'skipped':
        handleSkipped(signal.offerId);
        break;
      case 'closed':
        offers.releaseBubbleOffer(signal.offerId);
        break;
      case 'unreadable':
        notices.dismissNotice('cannotSee');
        break;
      case 'cannotSee':
        notices.addNotice('cannotSee');
        break;
      case 'tick':
        sessionLog.saveCapturedTime();
        break;
      case 'paused':
        session.handleCaptureEnded();
        break;
      case 'stopped':
        session.stopSession();
        break;
    }
  }

  offerReader.addOfferListener((event) => runReportingFailure(() => handleOffer(event)));
  offerReader.addSignalListener((event) => {
    if (isSignalEvent(event)) runReportingFailure(() => handleSignal(event));
  });
  store.changes.subscribe(() => {
    if (sessionLog.isCapturing()) runReportingFailure(() => offerReader.showStatus(session.getStatus()));
  });
  device.addForegroundListener(() => {
    runReportingFailure(session.endExpiredSession);
    // The date or a permission may have changed while the app was in the background.
    store.changes.notifyListeners();
  });
}
