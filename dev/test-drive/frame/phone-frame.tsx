import { usePhoneState } from '../phone-context';
import { Bubble } from './bubble';
import { StatusBar } from './status-bar';
import { CoveringScreen, PermissionPrompt } from './system-screens';
import './phone-frame.css';

export function PhoneFrame({ onOpenPanel }: { onOpenPanel(): void }) {
  const isAppCovered = usePhoneState(({ screen, prompt }) => screen.type !== 'app' || prompt !== null);
  const bubble = usePhoneState((state) => state.bubble);
  return (
    <div className="phone">
      <StatusBar onOpenPanel={onOpenPanel} />
      <div className="display">
        {/* Browsers refuse an iframe whose URL is that of its parent. */}
        <iframe title="Rinde" src="/?app" inert={isAppCovered} />
        <CoveringScreen />
        {bubble && <Bubble view={bubble} />}
        <PermissionPrompt />
      </div>
    </div>
  );
}
