import { useState } from 'react';
import type { Launcher, LaunchFailure, LaunchResult } from '../../services/launcher';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ErrorState } from '../../ui/error-state';
import { showErrorToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useWrite } from '../shared/use-write';
import { StartupScreen } from './startup-screen';

interface LaunchFailureScreenProps {
  launcher: Launcher;
  failure: LaunchFailure;
  onResult(result: LaunchResult): void;
}

export function LaunchFailureScreen({ launcher, failure, onResult }: LaunchFailureScreenProps) {
  const { common, startup } = useLocalization().messages;
  const runWrite = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function reportResult(result: LaunchResult): void {
    if (!result.ok) showErrorToast(startup.stillFailing);
    onResult(result);
  }

  function replaceDatabase(): void {
    setIsConfirming(false);
    runWrite(() => reportResult(launcher.replaceDatabase()));
  }

  return (
    <StartupScreen
      footer={
        <>
          <Button label={common.retry} onPress={() => reportResult(launcher.retryLaunch())} />
          <Button label={startup.startOver} variant="plain" onPress={() => setIsConfirming(true)} />
        </>
      }
    >
      <ErrorState {...startup.failures[failure]} />
      {isConfirming && (
        <ConfirmDialog
          {...startup.confirmStartOver}
          cancelLabel={common.cancel}
          isDestructive
          onConfirm={replaceDatabase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StartupScreen>
  );
}
