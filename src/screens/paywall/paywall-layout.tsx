import type { ReactNode } from 'react';
import type { Entitlement } from '../../domain/entitlement';
import { TRIAL_DAY_COUNT } from '../../domain/trial';
import { Button } from '../../ui/button';
import { CautionNotice } from '../../ui/caution-notice';
import { Text } from '../../ui/text';
import { useEntitlement } from '../account/use-account-data';
import { useRestorePurchase } from '../account/use-restore-purchase';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { PricePanel } from './price-panel';

interface PaywallLayoutProps {
  footer: ReactNode;
  children?: ReactNode;
}

export function PaywallLayout({ footer, children }: PaywallLayoutProps) {
  const { paywall, subscription } = useLocalization().messages.account;
  const entitlement = useEntitlement();
  const { restorePurchase, isBusy } = useRestorePurchase();
  const notice = findPaymentNotice(entitlement);

  return (
    <Screen
      title={paywall.title}
      subtitle={paywall.trialDaysUsed(entitlement.trialDaysUsed, TRIAL_DAY_COUNT)}
      footer={footer}
    >
      {notice ? (
        <CautionNotice title={subscription[notice]} message={subscription[`${notice}Message`]} />
      ) : (
        <Text>{entitlement.subscriptionState === 'active' ? paywall.renewEarly : paywall.offer}</Text>
      )}
      <PricePanel />
      {children}
      <Text variant="caption" tone="secondary">
        {paywall.freeFeatures}
      </Text>
      <Button label={subscription.restore} variant="plain" isBusy={isBusy} onPress={restorePurchase} />
    </Screen>
  );
}

function findPaymentNotice({ paymentState, firstFailedCheckAt }: Entitlement) {
  if (paymentState === 'none' || paymentState === 'expired') return null;
  if (paymentState === 'active') return firstFailedCheckAt === null ? null : 'unconfirmed';
  return paymentState;
}
