import { type BubblePalette, offerReaderModule } from '../../modules/offer-reader';
import type { OfferReader } from '../ports/offer-reader';

export function createNativeOfferReader(palette: BubblePalette): OfferReader {
  offerReaderModule.setPalette(palette);
  return {
    getOverlayPermission: () => offerReaderModule.getOverlayPermission(),
    openOverlaySettings: () => offerReaderModule.openOverlaySettings(),
    requestNotificationPermission: () => offerReaderModule.requestNotificationPermission(),
    startCapture: (config, status) => offerReaderModule.startCapture(config, status),
    stopCapture: () => offerReaderModule.stopCapture(),
    showStatus: (status) => offerReaderModule.showStatus(status),
    showOffer: (offer, content) => offerReaderModule.showOffer(offer, content),
    showUnreadable: () => offerReaderModule.showUnreadable(),
    showSaveResult: (offerId, isSaved) => offerReaderModule.showSaveResult(offerId, isSaved),
    addOfferListener: (listener) => offerReaderModule.addListener('offer', listener),
    addSignalListener: (listener) => offerReaderModule.addListener('signal', listener),
  };
}
