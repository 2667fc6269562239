import { Button } from '../../ui/button';
import { useRestorePurchase } from '../account/use-restore-purchase';
import { useLocalization } from '../shared/use-localization';

export function RestorePurchaseButton() {
  const { subscription } = useLocalization().messages.account;
  const { restorePurchase, isBusy } = useRestorePurchase();
  return <Button label={subscription.restore} variant="plain" isBusy={isBusy} onPress={restorePurchase} />;
}
