import type { NumberRange } from '../domain/countries';
import type { Offer } from '../domain/offer';
import type { Verdict } from '../domain/verdict';

/** `unsupported` means that the phone cannot grant it (Android Go). */
export type OverlayPermission = 'granted' | 'denied' | 'unsupported';
export type CaptureResult = 'started' | 'refused' | 'failed';

/** Signals that carry the `offerId` of the content that the bubble was showing. */
export const BUBBLE_SIGNAL_CODES = ['took', 'skipped', 'closed'] as const;
/** Signals that carry only their code. */
export const CAPTURE_SIGNAL_CODES = ['unreadable', 'paused', 'stopped', 'cannotSee', 'tick'] as const;

/** Text that the native side shows without asking JavaScript. */
export interface CaptureLabels {
  took: string;
  skip: string;
  retry: string;
  pause: string;
  stop: string;
  saving: string;
  saved: string;
  saveFailed: string;
  unreadable: string;
  cannotSee: string;
  sessionChannel: string;
  alertChannel: string;
  notificationTitle: string;
  pausedTitle: string;
  pausedText: string;
}

export interface CaptureConfig {
  plausibleFarePesos: NumberRange;
  /** BCP 47 tag of the speech voice. */
  languageTag: string;
  labels: CaptureLabels;
}

export interface SessionStatus {
  /** The idle bubble, such as "Faltan" and "$1,124". */
  idleLabel: string;
  idleValue: string;
  notificationText: string;
  isVoiceEnabled: boolean;
  isVibrationEnabled: boolean;
}

export interface BreakdownRow {
  label: string;
  value: string;
}

/** A judged offer as finished text. */
export interface OfferContent {
  offerId: string;
  verdict: Verdict;
  verdictLabel: string;
  net: string;
  netLabel: string;
  perKm: string;
  perHour: string;
  reason: string;
  fare: string;
  breakdown: BreakdownRow[];
  speech: string;
}

/** Screen capture, card reading and the overlay. */
export interface OfferReader {
  getOverlayPermission(): OverlayPermission;
  openOverlaySettings(): void;
  requestNotificationPermission(): Promise<boolean>;
  /** Shows the system's consent dialog, and resolves once capture runs or cannot. */
  startCapture(config: CaptureConfig, status: SessionStatus): Promise<CaptureResult>;
  /** Releases capture, bubble and notifications without emitting a signal. Idempotent. */
  stopCapture(): void;
  showStatus(status: SessionStatus): void;
  /** Answers the event that carried `offer`. If a newer card has appeared since, `closed` follows at once. */
  showOffer(offer: Offer, content: OfferContent): void;
  /** Answers an `offer` event that could not be judged. */
  showUnreadable(): void;
  /** Answers a `took` signal, after the trip's transaction has committed or failed. */
  showSaveResult(offerId: string, isSaved: boolean): void;
  /** Events cross the native bridge, so the listener validates them. */
  addOfferListener(listener: (event: unknown) => void): void;
  addSignalListener(listener: (event: unknown) => void): void;
}
