import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../ui/button';
import { ErrorState } from '../../ui/error-state';
import { useLocalization } from '../shared/use-localization';
import { StartupScreen } from './startup-screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { common, startup } = useLocalization().messages;
  return (
    <StartupScreen footer={<Button label={common.retry} onPress={resetErrorBoundary} />}>
      <ErrorState {...startup.crash} />
    </StartupScreen>
  );
}
