import { useFocusEffect } from '@react-navigation/native';
import { createContext, type ReactNode, startTransition, useCallback, useState } from 'react';
import { useServices } from './use-services';

export const ChangeVersionContext = createContext<number | null>(null);

/** Wraps each screen for `useServiceData`, and follows the services only while that screen has the focus. */
export function ChangeVersionProvider({ children }: { children: ReactNode }) {
  const { changes } = useServices();
  const [version, setVersion] = useState(changes.getVersion);

  useFocusEffect(
    useCallback(() => {
      // A transition, so that reading again never delays the navigation that answers a tap.
      const updateVersion = () => startTransition(() => setVersion(changes.getVersion()));
      updateVersion();
      return changes.subscribe(updateVersion);
    }, [changes]),
  );

  return <ChangeVersionContext value={version}>{children}</ChangeVersionContext>;
}
