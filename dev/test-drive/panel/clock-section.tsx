import { lightFormat } from 'date-fns/lightFormat';
import Clock from 'lucide-react-native/icons/clock';
import { type SubmitEvent, useState } from 'react';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/units';
import { Switch } from '../controls';
import { usePanelMessages, usePhone, usePhoneEpochMs, usePhoneState } from '../phone-context';
import { Section } from './section';

const STEPS = [
  { name: 'seconds', durationMs: 20_000 },
  { name: 'minutes', durationMs: 15 * MS_PER_MINUTE },
  { name: 'hour', durationMs: MS_PER_HOUR },
  { name: 'day', durationMs: MS_PER_DAY },
] as const;

export function ClockSection() {
  const { clock } = usePhone();
  const messages = usePanelMessages().clock;
  const isFrozen = usePhoneState(({ settings }) => settings.clock.isFrozen);
  return (
    <Section icon={Clock} heading={messages.heading}>
      <Switch label={messages.frozen} isOn={isFrozen} onChange={clock.setFrozen} />
      <div className="stack">
        <div className="button-row">
          {STEPS.map(({ name, durationMs }) => (
            <button key={name} type="button" className="button" onClick={() => clock.advanceTime(durationMs)}>
              {messages.steps[name]}
            </button>
          ))}
        </div>
        <DateTimeForm />
      </div>
    </Section>
  );
}

function DateTimeForm() {
  const { clock } = usePhone();
  const messages = usePanelMessages().clock;
  const epochMs = usePhoneEpochMs();
  // Holds the field still while it is being edited.
  const [draft, setDraft] = useState<string | null>(null);

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    if (draft) clock.setEpochMs(Date.parse(draft));
    setDraft(null);
  }

  return (
    <form className="button-row" onSubmit={handleSubmit}>
      <input
        className="field"
        type="datetime-local"
        aria-label={messages.dateTime}
        required
        step="any"
        min="2000-01-01T00:00"
        max="2099-12-31T23:59"
        value={draft ?? lightFormat(epochMs, "yyyy-MM-dd'T'HH:mm")}
        onChange={({ target }) => setDraft(target.value)}
      />
      <button type="submit" className="button">
        {messages.set}
      </button>
    </form>
  );
}
