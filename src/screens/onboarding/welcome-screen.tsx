import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Wallet from 'lucide-react-native/icons/wallet';
import { Button } from '../../ui/button';
import { Explanation } from '../../ui/explanation';
import { OverheadSign } from '../../ui/overhead-sign';
import { PendingDeletionNotice } from '../account/pending-deletion-notice';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { common, onboarding } = useLocalization().messages;
  const { welcome } = onboarding;
  return (
    <Screen
      title={common.appName}
      footer={
        <>
          <Button label={welcome.start} onPress={() => navigation.navigate('OnboardingPrivacy')} />
          <Button label={welcome.signIn} variant="plain" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      <PendingDeletionNotice />
      <OverheadSign icon={ArrowUpRight} {...welcome.headline} />
      <Explanation icon={MessageSquareMore} {...welcome.verdict} />
      <Explanation icon={Flag} {...welcome.goal} />
      <Explanation icon={Wallet} {...welcome.books} />
    </Screen>
  );
}
