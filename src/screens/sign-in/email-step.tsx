import { EmailField } from '../../../contract/fields';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import { EMAIL_INPUT_PROPS } from '../account/email-input';
import { useServerAction } from '../account/use-server-action';
import { useSingleFieldForm } from '../account/use-single-field-form';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { signIn } = useLocalization().messages.account;
  const { account } = useServices();
  const form = useSingleFieldForm(EmailField, initialEmail, signIn.invalidEmail);
  const codeRequest = useServerAction(account.requestCode, {
    onSuccess: (_reply, email) => onCodeSent(email),
    onFailure: form.showError,
  });
  const privacyPage = useServerAction(account.openPrivacyPage);
  const sendCode = form.handleSubmit(codeRequest.runAction);

  return (
    <ScreenBody footer={<Button label={signIn.sendCode} isBusy={codeRequest.isBusy} onPress={sendCode} />}>
      <Text>{signIn.introduction}</Text>
      <FormField
        {...form.fieldProps}
        {...EMAIL_INPUT_PROPS}
        label={signIn.email}
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      <Button label={signIn.privacy} variant="plain" onPress={privacyPage.runAction} />
    </ScreenBody>
  );
}
