import Layers from 'lucide-react-native/icons/layers';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Explanation } from '../../ui/explanation';
import { SignMessage } from '../../ui/sign-message';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

export function OverlayRequest() {
  const text = useLocalization().messages.session;
  const { session } = useServices();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  function openSettings(): void {
    setHasOpenedSettings(true);
    session.openOverlaySettings();
  }

  return (
    <Screen title={text.start} footer={<Button label={text.openSettings} onPress={openSettings} />}>
      <SignMessage icon={Layers} {...text.overlay.request} />
      <Explanation icon={ToggleRight} {...text.overlay.instructions} />
      {hasOpenedSettings && (
        <>
          <Explanation icon={LockKeyhole} {...text.overlay.restricted} />
          <Button label={text.overlay.openAppInfo} variant="secondary" onPress={session.openAppSettings} />
        </>
      )}
    </Screen>
  );
}
