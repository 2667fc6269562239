import { type DragEvent, useEffect, useState } from 'react';
import { PhoneFrame } from './frame/phone-frame';
import { Panel } from './panel/panel';
import { usePhone, usePhoneState } from './phone-context';
import './test-drive.css';

export function TestDrive() {
  const { store, showScreenshot } = usePhone();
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
      store.subscribe(({ screen }, previous) => {
        if (screen !== previous.screen) setPanelOpen(false);
      }),
    [store],
  );

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file) void showScreenshot(file);
  }

  return (
    <main
      className="test-drive"
      data-started={hasStarted}
      data-panel-open={isPanelOpen}
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
    >
      <PhoneFrame onOpenPanel={() => setPanelOpen(true)} />
      <Panel onClose={() => setPanelOpen(false)} />
    </main>
  );
}
