import { useState } from 'react';
import { TRIAL_DAY_COUNT } from '../../domain/trial';
import { Button } from '../../ui/button';
import { useAccountEmail, useEntitlement } from '../account/use-account-data';
import { useLeaveWhenDone } from '../account/use-leave-when-done';
import type { ScreenProps } from '../navigation/routes';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { CheckoutForm } from './checkout-form';
import { PaywallBody } from './paywall-body';
import { PendingPayment } from './pending-payment';
import { RestorePurchaseButton } from './restore-purchase-button';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { paywall, subscription } = useLocalization().messages.account;
  const email = useAccountEmail();
  const { subscriptionState, paymentState, willRenew, isUnconfirmed, trialDaysUsed } = useEntitlement();
  const isActive = subscriptionState === 'active';
  // A driver who cancelled is still active when he comes here to subscribe again.
  const [wasActive] = useState(isActive);
  useLeaveWhenDone(isActive && (willRenew || !wasActive), subscription.activated);

  function renderBody() {
    if (email === null) return <SignInPrompt onSignIn={() => navigation.navigate('SignIn')} />;
    if (paymentState === 'paymentInProcess' || isUnconfirmed) return <PendingPayment />;
    return <CheckoutForm accountEmail={email} />;
  }

  return (
    <RouteFrame title={paywall.title} subtitle={paywall.trialDaysUsed(trialDaysUsed, TRIAL_DAY_COUNT)}>
      {renderBody()}
    </RouteFrame>
  );
}

function SignInPrompt({ onSignIn }: { onSignIn(): void }) {
  const { paywall } = useLocalization().messages.account;
  return (
    <PaywallBody footer={<Button label={paywall.signIn} onPress={onSignIn} />}>
      <RestorePurchaseButton />
    </PaywallBody>
  );
}
