import { useMutation } from '@tanstack/react-query';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

/** Opens the system's capture dialog, to start or resume a session, and reports the outcome. */
export function useCaptureRequest() {
  const { common, session: text } = useLocalization().messages;
  const { session } = useServices();
  return useMutation({
    mutationFn: () => session.startSession(),
    onSuccess(outcome) {
      if (outcome === 'started') showSuccessToast(text.started);
      if (outcome === 'captureRefused' || outcome === 'captureFailed') showErrorToast(text[outcome]);
    },
    onError: () => showErrorToast(common.saveFailed),
  });
}
