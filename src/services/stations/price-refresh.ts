import { MS_PER_HOUR } from '../../domain/units';
import type { Ports } from '../../ports/ports';
import type { SessionLog } from '../session/session-log';
import type { StationService } from './stations';

type Dependencies = Pick<Ports, 'clock' | 'device'> & { sessionLog: SessionLog; stations: StationService };

const RETRY_DELAY_MS = MS_PER_HOUR;

/** Updates the chosen public prices at launch and on each return to the foreground. */
export function startPriceRefresh({ clock, device, sessionLog, stations }: Dependencies): void {
  let nextAttemptMs = Number.NEGATIVE_INFINITY;

  async function refreshPrices(): Promise<void> {
    // Storing a snapshot blocks the thread that judges offers.
    if (sessionLog.isCapturing()) return;
    if (stations.listPublicPrices().length === 0 || clock.getMonotonicMs() < nextAttemptMs) return;
    const isRefreshed = await stations.refreshSnapshot().catch(() => false);
    if (!isRefreshed) nextAttemptMs = clock.getMonotonicMs() + RETRY_DELAY_MS;
  }

  // Nobody waits for the outcome: a price that misses its refreshes shows the stale badge.
  const refreshInBackground = () => void Promise.allSettled([refreshPrices()]);
  device.addForegroundListener(refreshInBackground);
  refreshInBackground();
}
