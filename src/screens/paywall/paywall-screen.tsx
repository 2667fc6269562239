import { useState } from 'react';
import { Button } from '../../ui/button';
import { useAccountEmail, useEntitlement } from '../account/use-account-data';
import { useLeaveWhenDone } from '../account/use-leave-when-done';
import type { ScreenProps } from '../navigation/routes';
import { useLocalization } from '../shared/use-localization';
import { CheckoutForm } from './checkout-form';
import { PaywallLayout } from './paywall-layout';
import { PendingPayment } from './pending-payment';
import { RestorePurchaseButton } from './restore-purchase-button';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { paywall, subscription } = useLocalization().messages.account;
  const email = useAccountEmail();
  const { subscriptionState, paymentState, willRenew, isUnconfirmed } = useEntitlement();
  const isActive = subscriptionState === 'active';
  // A driver who cancelled is still active when he comes here to subscribe again.
  const [wasActive] = useState(isActive);
  useLeaveWhenDone(isActive && (willRenew || !wasActive), subscription.activated);

  if (email === null) {
    return (
      <PaywallLayout footer={<Button label={paywall.signIn} onPress={() => navigation.navigate('SignIn')} />}>
        <RestorePurchaseButton />
      </PaywallLayout>
    );
  }
  if (paymentState === 'paymentInProcess' || isUnconfirmed) return <PendingPayment />;
  return <CheckoutForm accountEmail={email} />;
}
