import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { App } from '../../src/App';
import { createLauncher } from '../../src/services/launcher';
import type { Phone } from '../phone/phone';
import { createBrowserPorts } from './browser-ports';
import { observeLauncher } from './observe-launcher';

const Chart = lazy(() => import('../browser-chart'));

/** The browser's counterpart of the phone entry. */
export async function startApp(phone: Phone): Promise<void> {
  const launcher = observeLauncher(createLauncher(await createBrowserPorts(phone)), phone.store);
  registerRootComponent(() => <App launcher={launcher} Chart={Chart} />);
}
