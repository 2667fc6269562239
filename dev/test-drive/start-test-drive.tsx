import { createRoot } from 'react-dom/client';
import { acceptDroppedScreenshots } from '../phone/accept-dropped-screenshots';
import { createPhone } from '../phone/phone';
import { applyTheme } from './apply-theme';
import { PhoneContext } from './phone-context';
import { TestDrive } from './test-drive';

export function startTestDrive(): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no #root element.');
  window.phone = createPhone();
  acceptDroppedScreenshots(window.phone);
  applyTheme();
  createRoot(container).render(
    <PhoneContext value={window.phone}>
      <TestDrive />
    </PhoneContext>,
  );
}
