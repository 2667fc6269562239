import { useEffect, useState } from 'react';
import { isCardIgnored } from '../phone/phone-state';
import { PhoneFrame } from './frame/phone-frame';
import { Panel } from './panel/panel';
import { usePhone, usePhoneState } from './phone-context';
import './test-drive.css';

export function TestDrive() {
  const { store } = usePhone();
  const language = usePhoneState(({ app }) => app.language);
  const hasStarted = usePhoneState(
    ({ app, coreStatus }) => app.stage !== 'loading' && coreStatus !== 'starting',
  );
  // Only a narrow viewport hides the panel.
  const [isPanelOpen, setPanelOpen] = useState(false);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.screen !== previous.screen && !isCardIgnored(state)) setPanelOpen(false);
      }),
    [store],
  );

  return (
    <main className="test-drive" data-started={hasStarted} data-panel-open={isPanelOpen}>
      <PhoneFrame onOpenPanel={() => setPanelOpen(true)} />
      <Panel onClose={() => setPanelOpen(false)} />
    </main>
  );
}
