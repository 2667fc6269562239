import type { LocalDate } from './local-date';
import { MS_PER_HOUR } from './units';

/** Instants are epoch ms. */
export interface Session {
  id: string;
  /** The date of the plan under which the session started. */
  date: LocalDate;
  startedAt: number;
  lastCapturedAt: number;
  endedAt: number | null;
  /** Time spent capturing, measured on a monotonic clock. */
  capturedMs: number;
}

const MAX_OVERNIGHT_PAUSE_MS = 4 * MS_PER_HOUR;

/** Locking the screen only pauses a session, so without this limit it would hold Today on yesterday's plan. */
export function hasPauseExpired(session: Session, today: LocalDate, nowMs: number): boolean {
  return session.date !== today && Math.abs(nowMs - session.lastCapturedAt) > MAX_OVERNIGHT_PAUSE_MS;
}
