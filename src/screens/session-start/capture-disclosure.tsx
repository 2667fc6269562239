import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanText from 'lucide-react-native/icons/scan-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Button } from '../../ui/button';
import { Explanation } from '../../ui/explanation';
import { SignMessage } from '../../ui/sign-message';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useCaptureRequest } from './use-capture-request';

/** The prominent disclosure that Google Play asks of an app that reads the screen. */
export function CaptureDisclosure() {
  const text = useLocalization().messages.session;
  return (
    <Screen title={text.start} footer={<AcceptButton />}>
      <SignMessage icon={ScanText} {...text.disclosure.purpose} />
      <Explanation icon={Smartphone} {...text.disclosure.wholeScreen} />
      <Explanation icon={LockKeyhole} {...text.disclosure.sideEffects} />
    </Screen>
  );
}

function AcceptButton() {
  const { disclosure } = useLocalization().messages.session;
  const navigation = useNavigation();
  const captureRequest = useCaptureRequest();
  const requestCapture = () => captureRequest.mutate(undefined, { onSuccess: () => navigation.goBack() });
  return <Button label={disclosure.accept} isBusy={captureRequest.isPending} onPress={requestCapture} />;
}
