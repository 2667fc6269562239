import { ScreenBody, type ScreenBodyProps } from '../../ui/screen-body';
import { ScreenFrame } from '../../ui/screen-frame';
import { useLocalization } from '../shared/use-localization';

/** The layout of a screen that is shown outside the navigator. */
export function StartupScreen(props: ScreenBodyProps) {
  const { common } = useLocalization().messages;
  return (
    <ScreenFrame title={common.appName}>
      <ScreenBody {...props} />
    </ScreenFrame>
  );
}
