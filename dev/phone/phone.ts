import { connectToCore } from './core-connection';
import { createMovableClock } from './movable-clock';
import { createNativeEvents } from './native-events';
import { createPhoneStore } from './phone-state';
import { createScreenSwitcher } from './screen-switcher';

declare global {
  interface Window {
    /** Set on the test drive's window, for the app in its iframe. */
    phone?: Phone;
  }
}

/** The simulated phone. The panel operates it, and the app's stand-in ports are built on it. */
export function createPhone() {
  const store = createPhoneStore();
  const clock = createMovableClock(store);
  const nativeEvents = createNativeEvents();
  const core = connectToCore(store, clock, nativeEvents);
  const screenSwitcher = createScreenSwitcher(store, core, nativeEvents);
  screenSwitcher.showScreen({ type: 'app' });
  return { store, clock, nativeEvents, core, ...screenSwitcher };
}

export type Phone = ReturnType<typeof createPhone>;
