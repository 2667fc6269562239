import { useState } from 'react';
import { useAccountEmail } from '../account/use-account-data';
import { useLeaveWhenDone } from '../account/use-leave-when-done';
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
  useLeaveWhenDone(wasOnboarded && accountEmail !== null, signIn.done);

  if (!wasOnboarded && accountEmail !== null)
    return <RestoreStep email={accountEmail} onChangeEmail={changeEmail} />;
  if (request.isCodeSent) return <CodeStep email={request.email} onChangeEmail={changeEmail} />;
  return (
    <EmailStep initialEmail={request.email} onCodeSent={(email) => setRequest({ email, isCodeSent: true })} />
  );
}
