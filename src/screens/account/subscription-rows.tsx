import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Entitlement } from '../../domain/entitlement';
import { ListRow } from '../../ui/list-row';
import { showSuccessToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { ActionRow } from './action-row';
import { ConfirmedActionRow } from './confirmed-action-row';
import { describeDay, describeSubscription } from './descriptions';
import { useEntitlement } from './use-account-data';
import { useRestorePurchase } from './use-restore-purchase';
import { useServerAction } from './use-server-action';

export function SubscriptionRows() {
  const localization = useLocalization();
  const { paywall, subscription } = localization.messages.account;
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { restorePurchase, isBusy } = useRestorePurchase();
  const isRenewing = entitlement.paymentState === 'active' && entitlement.willRenew;

  return (
    <>
      <ListRow
        icon={CreditCard}
        title={paywall.title}
        subtitle={describeSubscription(entitlement, localization)}
        onPress={isRenewing ? undefined : () => navigation.navigate('Paywall')}
      />
      {entitlement.willRenew && <CancelRenewalRow {...entitlement} />}
      <ActionRow icon={RotateCcw} title={subscription.restore} isBusy={isBusy} onPress={restorePurchase} />
    </>
  );
}

function CancelRenewalRow({ paymentState, paidUntil }: Entitlement) {
  const localization = useLocalization();
  const { subscription } = localization.messages.account;
  const { runAction, isBusy } = useServerAction(useServices().entitlement.cancelRenewal, {
    onSuccess: () => showSuccessToast(subscription.cancelDone),
  });
  const message =
    paymentState === 'active' && paidUntil !== null
      ? subscription.cancelPaidMessage(describeDay(paidUntil, localization))
      : subscription.cancelMessage;

  return (
    <ConfirmedActionRow
      icon={CalendarX}
      title={subscription.cancel}
      isBusy={isBusy}
      dialog={{
        title: subscription.cancelQuestion,
        message,
        confirmLabel: subscription.confirmCancel,
        cancelLabel: subscription.keep,
      }}
      onConfirm={runAction}
    />
  );
}
