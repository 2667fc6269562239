import { useNavigation } from '@react-navigation/native';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useServerAction } from './use-server-action';

/** When signed out it opens Sign in, after which the subscription is checked anyway. */
export function useRestorePurchase() {
  const { subscription } = useLocalization().messages.account;
  const { account, entitlement } = useServices();
  const navigation = useNavigation();

  const { runAction, isBusy } = useServerAction(entitlement.restorePurchase, {
    onSuccess({ subscriptionState, paymentState }) {
      if (subscriptionState === 'active') showSuccessToast(subscription.activated);
      else if (paymentState === 'paymentInProcess') showErrorToast(subscription.notPaidYet);
      else showErrorToast(subscription.nothingToRestore);
    },
  });

  const restorePurchase = () => (account.getEmail() === null ? navigation.navigate('SignIn') : runAction());
  return { restorePurchase, isBusy };
}
