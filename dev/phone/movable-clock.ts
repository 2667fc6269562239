import { toLocalDate } from '../../src/domain/local-date';
import type { Clock } from '../../src/ports/clock';
import { type PhoneStore, updateSettings } from './phone-state';

export interface MovableClock extends Clock {
  /** Moving forward counts as elapsed time. Moving back changes only the wall clock. */
  setEpochMs(epochMs: number): void;
  advanceTime(durationMs: number): void;
  setFrozen(isFrozen: boolean): void;
}

export function createMovableClock(store: PhoneStore): MovableClock {
  let monotonicMs = 0;
  let lastEpochMs = getEpochMs();

  function getEpochMs(): number {
    const { clock } = store.getState().settings;
    return clock.isFrozen ? clock.epochMs : Date.now() + clock.offsetMs;
  }

  function collectElapsedTime(): void {
    const epochMs = getEpochMs();
    monotonicMs += Math.max(0, epochMs - lastEpochMs);
    lastEpochMs = epochMs;
  }

  function setClock(epochMs: number, isFrozen = store.getState().settings.clock.isFrozen): void {
    collectElapsedTime();
    updateSettings(store, {
      clock: isFrozen ? { isFrozen, epochMs } : { isFrozen, offsetMs: epochMs - Date.now() },
    });
  }

  return {
    getEpochMs,
    getMonotonicMs() {
      collectElapsedTime();
      return monotonicMs;
    },
    getLocalDate: () => toLocalDate(getEpochMs()),
    setEpochMs: (epochMs) => setClock(epochMs),
    advanceTime: (durationMs) => setClock(getEpochMs() + durationMs),
    setFrozen: (isFrozen) => setClock(getEpochMs(), isFrozen),
  };
}
