import { MS_PER_MINUTE } from '../../src/domain/units';
import type { Job } from '../jobs';
import type { Cancellations } from './cancellations';
import type { Reconciler } from './reconciler';
import type { SubscriptionStore } from './subscription-store';

/** Under half of the locks' connections, which leaves room for requests. */
const BATCH_SIZE = 4;

/** Keeps subscriptions current when no webhook arrives, and finishes deferred cancellations. */
export function createSweepJob(
  store: SubscriptionStore,
  reconciler: Reconciler,
  cancellations: Cancellations,
): Job {
  return {
    name: 'subscription sweep',
    intervalMs: MS_PER_MINUTE,
    async run(signal) {
      while (!signal.aborted) {
        const cancellationCount = await cancellations.retryDueCancellations(BATCH_SIZE);
        const checks = await store.claimDueChecks(BATCH_SIZE);
        await reconciler.runClaimedChecks(checks);
        if (cancellationCount + checks.length === 0) return;
      }
    },
  };
}
