import type { SessionLog } from './session-log';
import type { SessionNotices } from './session-notices';
import type { SessionRunner } from './session-runner';

type Dependencies = { session: SessionRunner; sessionLog: SessionLog; notices: SessionNotices };

/** Pauses or ends the session that the previous process left open. */
export function recoverSession({ session, sessionLog, notices }: Dependencies): void {
  if (sessionLog.wasProcessKilled()) {
    notices.addNotice('processKilled');
    notices.runReportingFailure(session.pauseSession);
  }
  notices.runReportingFailure(session.endExpiredSession);
}
