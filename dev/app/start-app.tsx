import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { App } from '../../src/App';
import { createLauncher } from '../../src/services/launcher';
import { acceptDroppedScreenshots } from '../phone/accept-dropped-screenshots';
import type { Phone } from '../phone/phone';
import { applyAndroidBehavior } from './android-behavior';
import { APP_START_MARK } from './app-start-mark';
import { createBrowserPorts } from './browser-ports';
import { observeLauncher } from './observe-launcher';

const Chart = lazy(() => import('../browser-chart'));

/** The browser's counterpart of the phone entry. */
export async function startApp(phone: Phone): Promise<void> {
  // If the iframe alone was reloaded, the phone still holds the previous app's listeners.
  if (phone.store.getState().app.stage !== 'loading') return window.parent.location.reload();

  applyAndroidBehavior();
  acceptDroppedScreenshots(phone);
  const ports = await createBrowserPorts(phone);
  performance.mark(APP_START_MARK);
  const launcher = observeLauncher(createLauncher(ports), phone.store);
  registerRootComponent(() => <App launcher={launcher} Chart={Chart} />);
}
