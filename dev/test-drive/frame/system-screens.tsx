import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import type { PaymentOutcome } from '../../../test/stand-ins/local-server/local-billing';
import { updatePermissions } from '../../phone/permissions';
import { Switch } from '../controls';
import {
  useAppLocalization,
  usePanelMessages,
  usePhone,
  usePhoneEpochMs,
  usePhoneState,
} from '../phone-context';

/** Whatever the phone shows in front of the app. */
export function CoveringScreen() {
  const screen = usePhoneState((state) => state.screen);
  const { system } = usePanelMessages();
  switch (screen.type) {
    case 'app':
      return null;
    case 'rideApp':
      return <img className="ride-app" src={screen.imageUrl} alt={system.rideApp} draggable={false} />;
    case 'locked':
      return <LockScreen />;
    case 'appSettings':
      return <AppSettingsScreen />;
    case 'localCheckout':
      return <LocalCheckoutScreen />;
    case 'externalPage':
    case 'missingPage':
      return <SystemPage title={system.browserTitle}>{system[screen.type]}</SystemPage>;
  }
}

function LockScreen() {
  const time = useAppLocalization().formatTime(usePhoneEpochMs());
  const { system } = usePanelMessages();
  return (
    <div className="lock-screen">
      <Lock size={28} />
      <time>{time}</time>
      <ReturnButton label={system.unlock} />
    </div>
  );
}

function AppSettingsScreen() {
  const { store } = usePhone();
  const messages = usePanelMessages();
  const permissions = usePhoneState(({ settings }) => settings.permissions);
  return (
    <SystemPage title={messages.system.settingsTitle}>
      {(['overlay', 'notifications', 'location'] as const).map((permission) => (
        <Switch
          key={permission}
          label={messages.permissions.names[permission]}
          isOn={permissions[permission] === 'granted'}
          onChange={(isOn) => updatePermissions(store, { [permission]: isOn ? 'granted' : 'denied' })}
        />
      ))}
    </SystemPage>
  );
}

function LocalCheckoutScreen() {
  const { store, showScreen } = usePhone();
  const { checkout } = usePanelMessages();

  function settlePayments(outcome: PaymentOutcome): void {
    store.getState().settlePayments?.(outcome);
    showScreen({ type: 'app' });
  }

  return (
    <SystemPage title={checkout.title}>
      <p>{checkout.explanation}</p>
      {(['approved', 'pending', 'rejected'] as const).map((outcome) => (
        <button key={outcome} type="button" className="button" onClick={() => settlePayments(outcome)}>
          {checkout.outcomes[outcome]}
        </button>
      ))}
    </SystemPage>
  );
}

function SystemPage({ title, children }: PropsWithChildren<{ title: string }>) {
  const { returnToApp } = usePanelMessages();
  return (
    <div className="system-page" role="dialog" aria-label={title}>
      <h2>{title}</h2>
      {children}
      <ReturnButton label={returnToApp} />
    </div>
  );
}

function ReturnButton({ label }: { label: string }) {
  const { showScreen } = usePhone();
  return (
    <button type="button" className="button" onClick={() => showScreen({ type: 'app' })}>
      {label}
    </button>
  );
}

export function PermissionPrompt() {
  const prompt = usePhoneState((state) => state.prompt);
  const { system } = usePanelMessages();
  if (!prompt) return null;
  const question = system.prompts[prompt.permission];
  return (
    <div className="system-prompt">
      <div role="dialog" aria-label={question}>
        <p>{question}</p>
        <button type="button" className="button" onClick={() => prompt.answer(true)}>
          {system.allow}
        </button>
        <button type="button" className="button" onClick={() => prompt.answer(false)}>
          {system.deny}
        </button>
      </div>
    </div>
  );
}
