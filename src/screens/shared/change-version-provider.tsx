import { useFocusEffect } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { followChanges } from './follow-changes';
import { useServices } from './use-services';

export const ChangeVersionContext = createContext<number | null>(null);

/** Wraps each screen for `useServiceData`, and follows the services only while that screen has the focus. */
export function ChangeVersionProvider({ children }: { children: ReactNode }) {
  const { changes } = useServices();
  const [version, setVersion] = useState(changes.getVersion);
  useFocusEffect(useCallback(() => followChanges(changes, setVersion), [changes]));
  return <ChangeVersionContext value={version}>{children}</ChangeVersionContext>;
}
