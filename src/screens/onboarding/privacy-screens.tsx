import Activity from 'lucide-react-native/icons/activity';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hand from 'lucide-react-native/icons/hand';
import Hash from 'lucide-react-native/icons/hash';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import { Explanation } from '../../ui/explanation';
import { SectionHeading } from '../../ui/section-heading';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { OnboardingStep } from './onboarding-step';
import { PermissionList } from './permissions-step';

export function PrivacyStep({ navigation }: ScreenProps<'OnboardingPrivacy'>) {
  return (
    <OnboardingStep name="privacy" onContinue={() => navigation.navigate('OnboardingPermissions')}>
      <PrivacyStatement />
    </OnboardingStep>
  );
}

export function PrivacyScreen() {
  const { privacy, permissions } = useLocalization().messages.onboarding;
  return (
    <Screen title={privacy.title}>
      <PrivacyStatement />
      <SectionHeading title={permissions.title} />
      <PermissionList />
    </Screen>
  );
}

function PrivacyStatement() {
  const { privacy } = useLocalization().messages.onboarding;
  return (
    <>
      <Explanation icon={ShieldCheck} {...privacy.screen} />
      <Explanation icon={Hash} {...privacy.trips} />
      <Explanation icon={Hand} {...privacy.control} />
      <Explanation icon={Activity} {...privacy.metrics} />
      <Explanation icon={CloudUpload} {...privacy.account} />
      <Explanation icon={Signpost} {...privacy.independence} />
    </>
  );
}
