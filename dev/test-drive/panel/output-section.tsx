import Bell from 'lucide-react-native/icons/bell';
import type { PropsWithChildren } from 'react';
import type { PhoneState } from '../../phone/phone-state';
import { usePanelMessages, usePhone, usePhoneState } from '../phone-context';
import { Section } from './section';

export function OutputSection() {
  const { output } = usePanelMessages();
  const notification = usePhoneState((state) =>
    state.settings.permissions.notifications === 'granted' ? state.notification : null,
  );
  const speech = usePhoneState(({ alerts }) => alerts.findLast((alert) => alert.type === 'speech'));
  const vibration = usePhoneState(({ alerts }) => alerts.findLast((alert) => alert.type === 'vibration'));
  const mail = usePhoneState((state) => state.signInMail);
  return (
    <Section icon={Bell} heading={output.heading}>
      <dl className="outputs">
        <Output label={output.notification}>{notification && <Notification {...notification} />}</Output>
        <Output label={output.speech}>{speech && <q>{speech.text}</q>}</Output>
        <Output label={output.vibration}>{vibration && formatPulses(vibration.timingsMs)}</Output>
        <Output label={output.mail}>
          {mail && (
            <span>
              {output.codeFor(mail.to)}: <samp>{mail.code}</samp>
            </span>
          )}
        </Output>
      </dl>
    </Section>
  );
}

function Output({ label, children }: PropsWithChildren<{ label: string }>) {
  const { output } = usePanelMessages();
  return (
    <>
      <dt>{label}</dt>
      <dd className="stack">{children ?? <span className="note">{output.none}</span>}</dd>
    </>
  );
}

function Notification({ type, title, text }: NonNullable<PhoneState['notification']>) {
  const { core, showScreen } = usePhone();
  const { output } = usePanelMessages();
  const actions = type === 'session' ? (['pause', 'stop'] as const) : (['open'] as const);

  function tapAction(action: (typeof actions)[number]): void {
    if (action === 'open') showScreen({ type: 'app' });
    else core.sendCommand({ type: 'tapNotification', action });
  }

  return (
    <>
      <p>
        <strong>{title}</strong>
        <br />
        {text}
      </p>
      <div className="button-row">
        {actions.map((action) => (
          <button key={action} type="button" className="button" onClick={() => tapAction(action)}>
            {output[action]}
          </button>
        ))}
      </div>
    </>
  );
}

/** `timingsMs` alternates between off and on, starting with off. */
function formatPulses(timingsMs: number[]): string {
  return timingsMs
    .filter((_, index) => index % 2 === 1)
    .map((durationMs) => `${durationMs} ms`)
    .join(' + ');
}
