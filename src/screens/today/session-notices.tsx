import type { SessionNotice } from '../../services/session/session-notices';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';

const NOTICES_FIXED_IN_SETTINGS: SessionNotice[] = ['notificationsDenied', 'processKilled'];

export function SessionNotices() {
  const { today, session: text } = useLocalization().messages;
  const { notices, session } = useServices();
  const activeNotices = useServiceData(() => notices.listNotices(), []);
  const settingsAction = { label: text.openSettings, onPress: session.openAppSettings };

  return activeNotices.map((notice) => {
    const dismissAction = { label: today.dismiss, onPress: () => notices.dismissNotice(notice) };
    const actions = NOTICES_FIXED_IN_SETTINGS.includes(notice)
      ? [settingsAction, dismissAction]
      : [dismissAction];
    return <CautionNotice key={notice} {...text.notices[notice]} actions={actions} />;
  });
}
