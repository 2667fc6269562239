import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { showSuccessToast } from '../../ui/toast';

/** Goes back with a toast once `isDone`, waiting for the screen to have the focus. */
export function useLeaveWhenDone(isDone: boolean, message: string): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isDone) return;
      showSuccessToast(message);
      navigation.goBack();
    }, [isDone, message, navigation]),
  );
}
