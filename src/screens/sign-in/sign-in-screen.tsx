import { useState } from 'react';
import { useAccountEmail } from '../account/use-account-data';
import { useLeaveWhenDone } from '../account/use-leave-when-done';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { RestoreStep } from './restore-step';

export function SignInScreen() {
  const { signIn } = useLocalization().messages.account;
  const [wasOnboarded] = useState(useServices().settings.isOnboarded);
  const [request, setRequest] = useState({ email: '', isCodeSent: false });
  const accountEmail = useAccountEmail();
  const changeEmail = () => setRequest({ ...request, isCodeSent: false });
  const showCodeStep = (email: string) => setRequest({ email, isCodeSent: true });
  useLeaveWhenDone(wasOnboarded && accountEmail !== null, signIn.done);

  if (!wasOnboarded && accountEmail !== null)
    return <RestoreStep email={accountEmail} onChangeEmail={changeEmail} />;
  return (
    <RouteFrame title={signIn.title}>
      {request.isCodeSent ? (
        <CodeStep email={request.email} onChangeEmail={changeEmail} />
      ) : (
        <EmailStep initialEmail={request.email} onCodeSent={showCodeStep} />
      )}
    </RouteFrame>
  );
}
