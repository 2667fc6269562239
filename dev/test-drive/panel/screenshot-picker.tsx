import ImageUp from 'lucide-react-native/icons/image-up';
import type { ChangeEvent } from 'react';
import { usePanelMessages, usePhone, usePhoneState } from '../phone-context';

export function ScreenshotPicker() {
  const { showScreenshot } = usePhone();
  const { screenshot } = usePanelMessages();
  const status = usePhoneState((state) => state.screenshotStatus);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) void showScreenshot(file);
    // Picking the same file again would otherwise fire no event.
    target.value = '';
  }

  return (
    <>
      <label className="button drop-zone">
        <input className="cover" type="file" accept="image/*" onChange={handleChange} />
        <ImageUp size={18} />
        {screenshot.pick}
      </label>
      {status && (
        <p role="status" className={status === 'reading' || status === 'noOffer' ? undefined : 'error'}>
          {screenshot.statuses[status]}
        </p>
      )}
    </>
  );
}
