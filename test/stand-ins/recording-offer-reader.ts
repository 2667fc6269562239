import type {
  CaptureResult,
  OfferContent,
  OfferReader,
  OverlayPermission,
  SessionStatus,
} from '../../src/ports/offer-reader';

type Listener = (event: unknown) => void;

/** Emits the native module's events on demand, and records what the app asks it to show. */
export class RecordingOfferReader implements OfferReader {
  overlayPermission: OverlayPermission = 'granted';
  canNotify = true;
  captureResult: CaptureResult = 'started';

  isCapturing = false;
  status: SessionStatus | null = null;
  shownOffers: OfferContent[] = [];
  unreadableCount = 0;
  saveResults: { offerId: string; isSaved: boolean }[] = [];

  private offerListeners: Listener[] = [];
  private signalListeners: Listener[] = [];

  emitOffer(event: unknown) {
    for (const listener of this.offerListeners) listener(event);
  }

  emitSignal(event: unknown) {
    for (const listener of this.signalListeners) listener(event);
  }

  getOverlayPermission() {
    return this.overlayPermission;
  }

  openOverlaySettings() {
    this.overlayPermission = 'granted';
  }

  async requestNotificationPermission() {
    return this.canNotify;
  }

  async startCapture(_config: unknown, status: SessionStatus) {
    this.isCapturing = this.captureResult === 'started';
    this.status = status;
    return this.captureResult;
  }

  stopCapture() {
    this.isCapturing = false;
  }

  showStatus(status: SessionStatus) {
    this.status = status;
  }

  showOffer(_offer: unknown, content: OfferContent) {
    this.shownOffers.push(content);
  }

  showUnreadable() {
    this.unreadableCount += 1;
  }

  showSaveResult(offerId: string, isSaved: boolean) {
    this.saveResults.push({ offerId, isSaved });
  }

  addOfferListener(listener: Listener) {
    this.offerListeners.push(listener);
  }

  addSignalListener(listener: Listener) {
    this.signalListeners.push(listener);
  }
}
