import type { ChangeNotifier } from '../../store/change-notifier';

/** Something that happened out of the driver's sight, which Today reports. */
export type SessionNotice =
  'notificationsDenied' | 'cannotSee' | 'processKilled' | 'saveFailed' | 'dayClosedElsewhere';

export function createSessionNotices(changes: ChangeNotifier) {
  const notices = new Set<SessionNotice>();

  function addNotice(notice: SessionNotice): void {
    if (notices.has(notice)) return;
    notices.add(notice);
    changes.notifyListeners();
  }

  return {
    listNotices: () => [...notices],
    addNotice,
    /** For work with no screen to catch its error, which would otherwise end the process mid-shift. */
    runReportingFailure(work: () => void): void {
      try {
        work();
      } catch {
        addNotice('saveFailed');
      }
    },
    dismissNotice(notice: SessionNotice): void {
      if (notices.delete(notice)) changes.notifyListeners();
    },
    clearNotices(): void {
      notices.clear();
      changes.notifyListeners();
    },
  };
}

export type SessionNotices = ReturnType<typeof createSessionNotices>;
