import { EmailField } from '../../../contract/fields';
import { Button } from '../../ui/button';
import { EMAIL_INPUT_PROPS } from '../account/email-input';
import { useServerAction } from '../account/use-server-action';
import { useSingleFieldForm } from '../account/use-single-field-form';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { PaywallBody } from './paywall-body';
import { RestorePurchaseButton } from './restore-purchase-button';
import { useMonthlyPrice } from './use-monthly-price';

export function CheckoutForm({ accountEmail }: { accountEmail: string }) {
  const { paywall, signIn } = useLocalization().messages.account;
  const isPriceShown = useMonthlyPrice().data?.ok === true;
  const form = useSingleFieldForm(EmailField, accountEmail, signIn.invalidEmail);
  const { runAction, isBusy } = useServerAction(useServices().entitlement.openCheckout);

  return (
    <PaywallBody
      footer={
        <Button
          label={paywall.subscribe}
          isBusy={isBusy}
          isDisabled={!isPriceShown}
          onPress={form.handleSubmit(runAction)}
        />
      }
    >
      <FormField
        {...form.fieldProps}
        {...EMAIL_INPUT_PROPS}
        label={paywall.payerEmail}
        hint={paywall.payerEmailHint}
      />
      <RestorePurchaseButton />
    </PaywallBody>
  );
}
