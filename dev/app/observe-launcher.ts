import { shallow } from 'zustand/shallow';
import type { Launcher, LaunchResult } from '../../src/services/launcher';
import type { Services } from '../../src/services/services';
import type { AppStage, PhoneStore } from '../phone/phone-state';

const MAX_PUBLISH_DELAY_MS = 300;

/** Keeps the panel in the app's language and country, and lets it name the next step. */
export function observeLauncher(launcher: Launcher, store: PhoneStore): Launcher {
  function observeResult(result: LaunchResult): LaunchResult {
    if (result.ok) observeServices(result.value, store);
    else store.setState(({ app }) => ({ app: { ...app, stage: 'failed' } }));
    return result;
  }

  observeResult(launcher.getResult());
  return {
    ...launcher,
    retryLaunch: () => observeResult(launcher.retryLaunch()),
    replaceDatabase: () => observeResult(launcher.replaceDatabase()),
  };
}

function observeServices(services: Services, store: PhoneStore): void {
  function publishState(): void {
    const { country, language } = services.settings.getLocalization();
    const app = { stage: getStage(services), country, language };
    if (shallow(app, store.getState().app)) return;
    document.documentElement.lang = language;
    store.setState({ app });
  }
  // The panel is no part of the app, so its work stays out of the app's taps.
  services.changes.subscribe(() => requestIdleCallback(publishState, { timeout: MAX_PUBLISH_DELAY_MS }));
  publishState();
}

function getStage({ settings, days, session }: Services): AppStage {
  if (session.getState() !== 'idle') return session.getState();
  if (!settings.isOnboarded()) return 'onboarding';
  const { plan } = days.getCurrentDay();
  if (!plan) return 'unplanned';
  return plan.closedAt === null ? 'idle' : 'closed';
}
