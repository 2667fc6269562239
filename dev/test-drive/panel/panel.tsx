import X from 'lucide-react-native/icons/x';
import { usePanelMessages } from '../phone-context';
import { ClockSection } from './clock-section';
import { DeviceSection } from './device-section';
import { Guide } from './guide';
import { OffersSection } from './offers-section';
import { OutputSection } from './output-section';
import { PermissionsSection } from './permissions-section';
import './panel.css';

export function Panel({ onClose }: { onClose(): void }) {
  const messages = usePanelMessages();
  return (
    <section className="panel" aria-label={messages.panelLabel}>
      <button type="button" className="button narrow-only" onClick={onClose}>
        <X size={18} />
        {messages.closePanel}
      </button>
      <header className="sign">
        <h1>{messages.title}</h1>
        <p>{messages.introduction}</p>
      </header>
      <Guide />
      <div className="column">
        <OffersSection />
        <OutputSection />
      </div>
      <div className="column">
        <PermissionsSection />
        <DeviceSection />
        <ClockSection />
      </div>
    </section>
  );
}
