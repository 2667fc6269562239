import { startTransition } from 'react';
import type { Services } from '../../services/services';

/**
 * Passes the change version to `setVersion`, now and after each change, and returns the function that
 * unsubscribes. It uses a transition, so that reading again never delays the answer to a tap.
 */
export function followChanges(
  changes: Services['changes'],
  setVersion: (version: number) => void,
): () => void {
  const updateVersion = () => startTransition(() => setVersion(changes.getVersion()));
  updateVersion();
  return changes.subscribe(updateVersion);
}
