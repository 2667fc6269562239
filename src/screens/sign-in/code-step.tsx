import { View } from 'react-native';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../contract/accounts';
import { SignInCodeField } from '../../../contract/fields';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { useServerAction } from '../account/use-server-action';
import { useSingleFieldForm } from '../account/use-single-field-form';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { signIn } = useLocalization().messages.account;
  const { account } = useServices();
  const form = useSingleFieldForm(SignInCodeField, '', signIn.invalidCode);
  const verification = useServerAction((code: string) => account.signIn(email, code), {
    onFailure: form.showError,
  });
  const codeRequest = useServerAction(() => account.requestCode(email), {
    onSuccess() {
      form.resetField();
      showSuccessToast(signIn.codeResent);
    },
  });
  const submitCode = form.handleSubmit(verification.runAction);

  return (
    <ScreenBody footer={<Button label={signIn.submit} isBusy={verification.isBusy} onPress={submitCode} />}>
      <View accessible>
        <Text>{signIn.codeSent}</Text>
        <Text variant="strong">{email}</Text>
      </View>
      <FormField
        {...form.fieldProps}
        label={signIn.code}
        hint={signIn.codeHint(SIGN_IN_CODE_LIFETIME_MINUTES)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
      />
      <View>
        <Button
          label={signIn.resendCode}
          variant="plain"
          isBusy={codeRequest.isBusy}
          onPress={codeRequest.runAction}
        />
        <Button label={signIn.changeEmail} variant="plain" onPress={onChangeEmail} />
      </View>
    </ScreenBody>
  );
}
