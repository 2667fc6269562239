import { NavigationContext, useNavigation } from '@react-navigation/native';
import { startTransition, useContext } from 'react';
import type { Undo } from '../../services/ledger/undo';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { useLocalization } from './use-localization';

type Write = (() => Undo) | (() => void);

/** The returned function runs a synchronous write, reports its outcome, and returns whether it was saved. */
export function useWrite() {
  const navigation = useContext(NavigationContext);
  const { common } = useLocalization().messages;

  function runWrite(write: Write, successMessage?: string): boolean {
    try {
      const undo = write();
      const undoAction =
        typeof undo === 'function'
          ? { label: common.undo, onPress: () => runWrite(undo, common.undone) }
          : undefined;
      if (successMessage) showSuccessToast(successMessage, undoAction);
      return true;
    } catch {
      showErrorToast(common.saveFailed);
      return false;
    }
  }

  // A screen that is sliding out can still receive the second tap on its Save.
  return (write: Write, successMessage?: string) =>
    (navigation?.isFocused() ?? true) && runWrite(write, successMessage);
}

/** Like `useWrite`, and leaves the screen once the write is saved. */
export function useWriteAndGoBack() {
  const navigation = useNavigation();
  const runWrite = useWrite();
  // The navigator renders synchronously even in a transition, so only the toast is deferred.
  return (write: Write, successMessage?: string) =>
    startTransition(() => {
      if (runWrite(write, successMessage)) navigation.goBack();
    });
}
