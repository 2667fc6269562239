import type { OfferReader } from '../../src/ports/offer-reader';
import { requestPermission } from '../phone/permissions';
import type { Phone } from '../phone/phone';

export function createBrowserOfferReader({ store, core, nativeEvents, showScreen }: Phone): OfferReader {
  return {
    getOverlayPermission: () => store.getState().settings.permissions.overlay,
    openOverlaySettings: () => showScreen({ type: 'appSettings' }),
    requestNotificationPermission: () => requestPermission(store, 'notifications'),
    async startCapture(config, status) {
      if (!(await requestPermission(store, 'capture'))) return 'refused';
      core.sendCommand({ type: 'startCapture', config, status });
      return 'started';
    },
    stopCapture: () => core.sendCommand({ type: 'stopCapture' }),
    showStatus: (status) => core.sendCommand({ type: 'showStatus', status }),
    showOffer: (offer, content) => core.sendCommand({ type: 'showOffer', offer, content }),
    showUnreadable: () => core.sendCommand({ type: 'showUnreadable' }),
    showSaveResult: (offerId, isSaved) => core.sendCommand({ type: 'showSaveResult', offerId, isSaved }),
    addOfferListener: (listener) => nativeEvents.addListener('offer', listener),
    addSignalListener: (listener) => nativeEvents.addListener('signal', listener),
  };
}
