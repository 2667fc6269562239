import { createContext, use, useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { getLocalization } from '../../src/i18n/localization';
import type { Phone } from '../phone/phone';
import type { PhoneState } from '../phone/phone-state';
import { PANEL_MESSAGES } from './messages';

const CLOCK_REFRESH_MS = 1000;

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone must be called inside PhoneContext.');
  return phone;
}

export function usePhoneState<Value>(selector: (state: PhoneState) => Value): Value {
  return useStore(usePhone().store, selector);
}

export const usePanelMessages = () => usePhoneState(({ app }) => PANEL_MESSAGES[app.language]);

export const useAppLocalization = () =>
  usePhoneState(({ app }) => getLocalization(app.language, app.country));

/** Renders again as time passes, and when the panel moves the clock. */
export function usePhoneEpochMs(): number {
  const { clock } = usePhone();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  usePhoneState(({ settings }) => settings.clock);
  useEffect(() => {
    const timer = setInterval(forceRender, CLOCK_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return clock.getEpochMs();
}
