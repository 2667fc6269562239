import { useQuery } from '@tanstack/react-query';
import { Button } from '../../ui/button';
import { useRestorePurchase } from '../account/use-restore-purchase';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { PaywallBody } from './paywall-body';

const POLL_INTERVAL_MS = 15_000;

/** The paywall of a driver who has paid and awaits confirmation. It offers no second payment. */
export function PendingPayment() {
  const { subscription } = useLocalization().messages.account;
  const { checkStatus } = useServices().entitlement;
  const { restorePurchase, isBusy } = useRestorePurchase();
  useQuery({
    queryKey: ['paymentStatus'],
    queryFn: checkStatus,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return (
    <PaywallBody
      footer={<Button label={subscription.checkPayment} isBusy={isBusy} onPress={restorePurchase} />}
    />
  );
}
