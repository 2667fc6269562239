import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { ChangeVersionProvider } from '../shared/change-version-provider';

export function StackRouteLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ChangeVersionProvider>
      {children}
      <DoubleTapGuard contentKey={isFocused} />
    </ChangeVersionProvider>
  );
}
