import type { Device } from '../../src/ports/device';
import { LOCAL_PRIVACY_URL } from '../../test/stand-ins/local-server/local-accounts';
import { LOCAL_CHECKOUT_URL } from '../../test/stand-ins/local-server/local-billing';
import type { Phone } from '../phone/phone';

export function createBrowserDevice({ store, showScreen }: Phone): Device {
  return {
    getRegionCode: () => store.getState().settings.region,
    getLanguageCode: () => store.getState().settings.language,
    createUuid: () => crypto.randomUUID(),
    addForegroundListener(listener) {
      // On a phone the driver leaves the app to change a setting, so each change counts as a return.
      store.subscribe(({ screen, settings }, previous) => {
        if (screen.type === 'app' && (screen !== previous.screen || settings !== previous.settings))
          listener();
      });
    },
    async openUrl(url) {
      if (url === LOCAL_CHECKOUT_URL) return showScreen({ type: 'localCheckout' });
      if (url === LOCAL_PRIVACY_URL) return showScreen({ type: 'missingPage' });
      window.open(url, '_blank', 'noopener');
      showScreen({ type: 'externalPage' });
    },
    openAppSettings: async () => showScreen({ type: 'appSettings' }),
  };
}
