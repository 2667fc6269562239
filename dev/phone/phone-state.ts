import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CountryCode, Language } from '../../src/domain/countries';
import type { PaymentOutcome } from '../../test/stand-ins/local-server/local-billing';
import type { RecognitionFailure } from '../host/client';
import type { CoreStartResult } from '../host/protocol';
import type { HostResponse } from '../reader-host/protocol';
import {
  createDefaultSettings,
  type PhoneSettings,
  type PromptedPermission,
  SETTINGS_STORAGE_KEY,
} from './phone-settings';

export type AppStage =
  'loading' | 'failed' | 'onboarding' | 'unplanned' | 'closed' | 'idle' | 'capturing' | 'paused';

export type PhoneScreen =
  | { type: 'app' | 'locked' | 'appSettings' | 'localCheckout' | 'externalPage' | 'missingPage' }
  | { type: 'rideApp'; imageUrl: string };

export interface SignInMail {
  to: string;
  code: string;
}

export interface PhoneState
  extends Pick<HostResponse, 'bubble' | 'bubblePosition' | 'notification' | 'alerts'> {
  /** The only part that survives a reload. */
  settings: PhoneSettings;
  /** What the app reports, so that the panel can follow it. */
  app: { stage: AppStage; country: CountryCode; language: Language };
  screen: PhoneScreen;
  prompt: { permission: PromptedPermission; answer(isGranted: boolean): void } | null;
  coreStatus: 'starting' | CoreStartResult;
  screenshotStatus: 'reading' | 'noOffer' | RecognitionFailure | null;
  signInMail: SignInMail | null;
  /** Null when the real server runs, which has a payment page of its own. */
  settlePayments: ((outcome: PaymentOutcome) => void) | null;
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(): PhoneStore {
  const settings = createDefaultSettings();
  const initialState: PhoneState = {
    settings,
    app: { stage: 'loading', country: settings.region, language: settings.language },
    screen: { type: 'app' },
    prompt: null,
    coreStatus: 'starting',
    screenshotStatus: null,
    signInMail: null,
    settlePayments: null,
    bubble: null,
    bubblePosition: null,
    notification: null,
    alerts: [],
  };
  return createStore<PhoneState>()(
    persist(() => initialState, {
      name: SETTINGS_STORAGE_KEY,
      partialize: (state) => ({ settings: state.settings }),
    }),
  );
}

export function updateSettings(store: PhoneStore, changes: Partial<PhoneSettings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

export function isCoreUnavailable({ coreStatus }: PhoneState): boolean {
  return coreStatus === 'missingJdk' || coreStatus === 'failed';
}

export function isCardIgnored({ screen, app }: PhoneState): boolean {
  return screen.type === 'rideApp' && app.stage !== 'capturing';
}
