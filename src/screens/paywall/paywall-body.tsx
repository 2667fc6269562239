import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Entitlement } from '../../domain/entitlement';
import { CautionNotice } from '../../ui/caution-notice';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import { useEntitlement } from '../account/use-account-data';
import { useLocalization } from '../shared/use-localization';
import { PricePanel } from './price-panel';

interface PaywallBodyProps {
  footer: ReactNode;
  children?: ReactNode;
}

export function PaywallBody({ footer, children }: PaywallBodyProps) {
  const { paywall, subscription } = useLocalization().messages.account;
  const entitlement = useEntitlement();
  const notice = findPaymentNotice(entitlement);

  return (
    <ScreenBody footer={footer}>
      {notice ? (
        <CautionNotice title={subscription[notice]} message={subscription[`${notice}Message`]} />
      ) : (
        <Introduction {...entitlement} />
      )}
      {!entitlement.isUnconfirmed && <PricePanel />}
      <Text variant="caption" tone="secondary">
        {paywall.freeFeatures}
      </Text>
      {children}
    </ScreenBody>
  );
}

function Introduction({ subscriptionState, paidUntil }: Entitlement) {
  const { paywall, subscription } = useLocalization().messages.account;
  const hasTrialEnded = subscriptionState === 'expired' && paidUntil === null;
  return (
    <View>
      {hasTrialEnded && <Text variant="heading">{subscription.trialEnded}</Text>}
      <Text>{subscriptionState === 'active' ? paywall.renewEarly : paywall.offer}</Text>
    </View>
  );
}

function findPaymentNotice({ paymentState, isUnconfirmed }: Entitlement) {
  if (paymentState === 'active') return isUnconfirmed ? 'unconfirmed' : null;
  return paymentState === 'none' || paymentState === 'expired' ? null : paymentState;
}
