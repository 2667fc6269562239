import type { Entitlement } from '../../domain/entitlement';
import { toLocalDate } from '../../domain/local-date';
import { TRIAL_DAY_COUNT } from '../../domain/trial';
import type { Localization } from '../../i18n/localization';
import type { BackupStatus } from '../../services/backup/backup';
import type { BackupFailure } from '../../services/backup/sync-context';

export function describeFailure(failure: BackupFailure, { messages }: Localization): string {
  const specificMessages: Partial<Record<BackupFailure, string>> = messages.account.failures;
  return specificMessages[failure] ?? messages.account.serverFailure;
}

export function describeDay(epochMs: number, { formatDate }: Localization): string {
  return formatDate(toLocalDate(epochMs), 'withYear');
}

export function describeInstant(epochMs: number, localization: Localization): string {
  return `${describeDay(epochMs, localization)}, ${localization.formatTime(epochMs)}`;
}

export function describeSubscription(entitlement: Entitlement, localization: Localization): string {
  const { subscriptionState, paymentState, expiresAt, willRenew, paidUntil, trialDaysUsed } = entitlement;
  const { subscription } = localization.messages.account;
  if (expiresAt !== null) {
    const day = describeDay(expiresAt, localization);
    if (subscriptionState === 'grace') return subscription.grace(day);
    return willRenew ? subscription.paidUntil(day) : subscription.cancelled(day);
  }
  if (paymentState === 'paymentInProcess' || paymentState === 'paymentRejected')
    return subscription[paymentState];
  if (entitlement.isUnconfirmed) return subscription.unconfirmed;
  if (subscriptionState !== 'expired') return subscription.trial(trialDaysUsed, TRIAL_DAY_COUNT);
  return paidUntil === null ? subscription.trialEnded : subscription.expired;
}

export function describeBackup(status: BackupStatus, localization: Localization): string {
  const { savedAt, progress, hasChanges, lastFailure } = status;
  const { backup } = localization.messages.account;
  if (progress) return backup[progress.direction];

  const lines: string[] = [];
  if (savedAt !== null) lines.push(backup.savedAt(describeInstant(savedAt, localization)));
  if (lastFailure) lines.push(backup.failed);
  else if (hasChanges) lines.push(backup.pending);
  return lines.length > 0 ? lines.join('\n') : backup.none;
}
