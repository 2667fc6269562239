import Bell from 'lucide-react-native/icons/bell';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanText from 'lucide-react-native/icons/scan-text';
import { Explanation } from '../../ui/explanation';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { useLocalization } from '../shared/use-localization';
import { OnboardingStep } from './onboarding-step';

export function PermissionsStep({ navigation }: ScreenProps<'OnboardingPermissions'>) {
  const { permissions } = useLocalization().messages.onboarding;
  return (
    <OnboardingStep name="permissions" onContinue={() => navigation.navigate('OnboardingCountry')}>
      <Text>{permissions.introduction}</Text>
      <PermissionList />
    </OnboardingStep>
  );
}

export function PermissionList() {
  const { permissions } = useLocalization().messages.onboarding;
  return (
    <>
      <Explanation icon={Layers} {...permissions.overlay} />
      <Explanation icon={ScanText} {...permissions.capture} />
      <Explanation icon={Bell} {...permissions.notifications} />
      <Explanation icon={MapPin} {...permissions.location} />
    </>
  );
}
