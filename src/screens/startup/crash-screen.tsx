import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../ui/button';
import { ErrorState } from '../../ui/error-state';
import { ScreenLayout } from '../../ui/screen-layout';
import { useLocalization } from '../shared/use-localization';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { common, startup } = useLocalization().messages;
  return (
    <ScreenLayout
      title={common.appName}
      footer={<Button label={common.retry} onPress={resetErrorBoundary} />}
    >
      <ErrorState {...startup.crash} />
    </ScreenLayout>
  );
}
