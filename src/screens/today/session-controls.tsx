import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useSyncExternalStore } from 'react';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { useCaptureRequest } from '../session-start/use-capture-request';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { SessionStateLine } from './session-state-line';

export function SessionControls({ onStopped }: { onStopped(): void }) {
  const { navigate } = useNavigation();
  const text = useLocalization().messages.session;
  const { changes, session, days } = useServices();
  const runWrite = useWrite();
  const captureRequest = useCaptureRequest();
  // Not `useServiceData`: the buttons answer the tap before the rest of Today is read again.
  const state = useSyncExternalStore(changes.subscribe, session.getState);

  function startSession(): void {
    const blocker = session.findStartBlocker();
    if (blocker === 'paywall') navigate('Paywall');
    // Midnight can pass while Today is on screen.
    else if (blocker === 'noPlan') navigate('PlanDay', { date: days.getCurrentDate() });
    else navigate('SessionStart');
  }

  /** Skips the disclosure, which the driver accepted when this session started. */
  function resumeSession(): void {
    if (session.findStartBlocker()) startSession();
    else captureRequest.mutate();
  }

  function stopSession(): void {
    if (runWrite(session.stopSession)) onStopped();
  }

  return (
    <>
      {state !== 'idle' && <SessionStateLine state={state} />}
      {state === 'idle' ? (
        <Button icon={CirclePlay} label={text.start} onPress={startSession} />
      ) : (
        <Columns>
          {state === 'paused' ? (
            <Button label={text.resume} isBusy={captureRequest.isPending} onPress={resumeSession} />
          ) : (
            <Button label={text.pause} variant="secondary" onPress={() => runWrite(session.pauseSession)} />
          )}
          <Button label={text.stop} variant="secondary" onPress={stopSession} />
        </Columns>
      )}
      <DoubleTapGuard contentKey={state} />
    </>
  );
}
