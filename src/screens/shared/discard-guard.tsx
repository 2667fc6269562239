import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useLocalization } from './use-localization';

interface GuardedForm {
  isDirty: boolean;
  isGuardSuspended(): boolean;
}

/** Asks before the screen is left with unsaved input. */
export function DiscardGuard({ form }: { form: GuardedForm }) {
  const { discard } = useLocalization().messages.input;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.isGuardSuspended()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      {...discard}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
