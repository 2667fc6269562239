import type { DayActuals } from '../../domain/day-plan';
import type { LocalDate } from '../../domain/local-date';
import { hasPauseExpired } from '../../domain/session';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { DayService } from '../ledger/days';
import type { PlanService } from '../ledger/plans';
import type { SettingsService } from '../settings';
import { createCaptureConfig, createSessionStatus } from './bubble-content';
import type { OfferQueue } from './offer-queue';
import type { SessionLog } from './session-log';
import type { SessionNotices } from './session-notices';

type SessionState = 'idle' | 'capturing' | 'paused';
type StartBlocker = 'noPlan' | 'dayClosed' | 'paywall' | 'overlayDenied' | 'overlayUnsupported';
type StartOutcome = StartBlocker | 'started' | 'alreadyRunning' | 'captureRefused' | 'captureFailed';

interface SessionEntitlement {
  canStartSession(date: LocalDate): boolean;
  countDrivingDay(date: LocalDate): void;
}

type Dependencies = Pick<Ports, 'clock' | 'device' | 'offerReader'> & {
  store: Store;
  settings: SettingsService;
  days: DayService;
  plans: PlanService;
  entitlement: SessionEntitlement;
  sessionLog: SessionLog;
  offers: OfferQueue;
  notices: SessionNotices;
};

export function createSessionRunner(dependencies: Dependencies) {
  const { clock, offerReader, store, settings, days, plans, entitlement, sessionLog, offers, notices } =
    dependencies;
  let isAwaitingConsent = false;

  function getState(): SessionState {
    if (sessionLog.isCapturing()) return 'capturing';
    return sessionLog.findOpenSession() ? 'paused' : 'idle';
  }

  const getStatus = () =>
    createSessionStatus(days.getCurrentDay(), settings.getPreferences(), settings.getLocalization());

  function findStartBlocker(): StartBlocker | null {
    const plan = store.plans.findRecord(days.getCurrentDate());
    if (!plan) return 'noPlan';
    if (plan.closedAt !== null) return 'dayClosed';
    if (getState() === 'idle' && !entitlement.canStartSession(plan.date)) return 'paywall';

    const overlayPermission = offerReader.getOverlayPermission();
    if (overlayPermission === 'granted') return null;
    return overlayPermission === 'denied' ? 'overlayDenied' : 'overlayUnsupported';
  }

  /** Starts a session, or resumes the paused one. Rejects if the session cannot be stored. */
  async function startSession(): Promise<StartOutcome> {
    if (isAwaitingConsent || sessionLog.isCapturing()) return 'alreadyRunning';
    endExpiredSession();
    const blocker = findStartBlocker();
    if (blocker) return blocker;

    isAwaitingConsent = true;
    try {
      return await requestCapture(days.getCurrentDate());
    } finally {
      isAwaitingConsent = false;
    }
  }

  async function requestCapture(date: LocalDate): Promise<StartOutcome> {
    const canNotify = await offerReader.requestNotificationPermission();
    const result = await offerReader.startCapture(
      createCaptureConfig(settings.getLocalization()),
      getStatus(),
    );
    if (result !== 'started') return result === 'refused' ? 'captureRefused' : 'captureFailed';
    // A sync can close the day while the consent dialog is open.
    if (plans.isDayClosed(date)) {
      offerReader.stopCapture();
      notices.addNotice('dayClosedElsewhere');
      return 'dayClosed';
    }

    try {
      if (!sessionLog.findOpenSession()) openSession(date);
      sessionLog.startTimer();
    } catch (error) {
      offerReader.stopCapture();
      throw error;
    }
    notices.clearNotices();
    if (!canNotify) notices.addNotice('notificationsDenied');
    return 'started';
  }

  function openSession(date: LocalDate): void {
    store.runTransaction(() => {
      sessionLog.openSession(date);
      entitlement.countDrivingDay(date);
    });
  }

  /** For capture that the native side has already released. */
  function handleCaptureEnded(): void {
    sessionLog.stopTimer();
    offers.releaseBubbleOffer();
    sessionLog.saveCapturedTime();
  }

  function pauseSession(): void {
    offerReader.stopCapture();
    handleCaptureEnded();
  }

  function stopSession(): void {
    pauseSession();
    sessionLog.endSession();
  }

  function endExpiredSession(): void {
    const session = sessionLog.isCapturing() ? null : sessionLog.findOpenSession();
    if (session && hasPauseExpired(session, clock.getLocalDate(), clock.getEpochMs())) stopSession();
  }

  function closeDay(date: LocalDate, actuals: DayActuals): void {
    plans.closePlan(date, actuals);
    if (sessionLog.findOpenSession()?.date === date) stopSession();
  }

  function reopenDay(date: LocalDate): void {
    plans.reopenPlan(date);
    notices.dismissNotice('dayClosedElsewhere');
  }

  /** For a plan merged from the backup. Its payout would hide every later trip. */
  function stopSessionIfDayClosed(): void {
    const session = sessionLog.findOpenSession();
    if (!session || !plans.isDayClosed(session.date)) return;
    stopSession();
    notices.addNotice('dayClosedElsewhere');
  }

  /** Stops capture and clears memory without a write, so that data can be deleted from a full disk. */
  function discardSession(): void {
    offerReader.stopCapture();
    sessionLog.stopTimer();
    offers.clearOffers();
    notices.clearNotices();
  }

  return {
    getState,
    getStatus,
    findStartBlocker,
    openOverlaySettings: () => offerReader.openOverlaySettings(),
    openAppSettings: () => dependencies.device.openAppSettings(),
    startSession,
    pauseSession,
    stopSession,
    stopSessionIfDayClosed,
    closeDay,
    reopenDay,
    handleCaptureEnded,
    endExpiredSession,
    discardSession,
  };
}

export type SessionRunner = ReturnType<typeof createSessionRunner>;
