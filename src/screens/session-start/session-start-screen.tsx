import { useServiceData } from '../shared/use-service-data';
import { CaptureDisclosure } from './capture-disclosure';
import { OverlayRequest } from './overlay-request';
import { OverlayUnsupported } from './overlay-unsupported';

/** Returning from the system settings counts as a change, so the permission is then checked again. */
export function SessionStartScreen() {
  const blocker = useServiceData(({ session }) => session.findStartBlocker(), []);
  if (blocker === 'overlayDenied') return <OverlayRequest />;
  if (blocker === 'overlayUnsupported') return <OverlayUnsupported />;
  return <CaptureDisclosure />;
}
