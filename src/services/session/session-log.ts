import type { LocalDate } from '../../domain/local-date';
import type { Session } from '../../domain/session';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';

type Dependencies = Pick<Ports, 'clock' | 'device'> & { store: Store };

/** Stores the open session and the time that it has spent capturing. */
export function createSessionLog({ store, clock, device }: Dependencies) {
  // A device value, because a session restored from another phone's backup is not open on this one.
  const openSessionId = store.createDeviceValue<string>('openSessionId');
  const wasCapturing = store.createDeviceValue<boolean>('wasCapturing');
  /** Monotonic ms; null while not capturing. */
  let timerStartMs: number | null = null;
  let unsavedMs = 0;

  const isCapturing = () => timerStartMs !== null;

  function findOpenSession(): Session | null {
    const id = openSessionId.getValue();
    return id === null ? null : store.sessions.findRecord(id);
  }

  function openSession(date: LocalDate): void {
    const id = device.createUuid();
    const nowMs = clock.getEpochMs();
    store.runTransaction(() => {
      store.sessions.saveRecord({
        id,
        date,
        startedAt: nowMs,
        lastCapturedAt: nowMs,
        endedAt: null,
        capturedMs: 0,
      });
      openSessionId.setValue(id);
    });
    unsavedMs = 0;
  }

  function startTimer(): void {
    wasCapturing.setValue(true);
    timerStartMs = Math.round(clock.getMonotonicMs());
  }

  function collectElapsedTime(): void {
    if (timerStartMs === null) return;
    const nowMs = Math.round(clock.getMonotonicMs());
    unsavedMs += nowMs - timerStartMs;
    timerStartMs = nowMs;
  }

  function stopTimer(): void {
    collectElapsedTime();
    timerStartMs = null;
  }

  /** If the write throws, the time is kept for the next call. */
  function saveCapturedTime(): void {
    collectElapsedTime();
    const session = findOpenSession();
    if (!session) return;
    const capturedMs = session.capturedMs + unsavedMs;
    store.runTransaction(() => {
      if (unsavedMs > 0)
        store.sessions.saveRecord({ ...session, capturedMs, lastCapturedAt: clock.getEpochMs() });
      wasCapturing.setValue(isCapturing());
    });
    unsavedMs = 0;
  }

  function endSession(): void {
    const session = findOpenSession();
    if (!session) return;
    store.runTransaction(() => {
      store.sessions.saveRecord({ ...session, endedAt: session.lastCapturedAt });
      openSessionId.setValue(null);
    });
  }

  return {
    findOpenSession,
    openSession,
    startTimer,
    stopTimer,
    isCapturing,
    wasProcessKilled: () => wasCapturing.getValue() === true && !isCapturing(),
    saveCapturedTime,
    endSession,
  };
}

export type SessionLog = ReturnType<typeof createSessionLog>;
