import Cast from 'lucide-react-native/icons/cast';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  useAppLocalization,
  usePanelMessages,
  usePhone,
  usePhoneEpochMs,
  usePhoneState,
} from '../phone-context';

export function StatusBar({ onOpenPanel }: { onOpenPanel(): void }) {
  const { showScreen } = usePhone();
  const messages = usePanelMessages();
  const time = useAppLocalization().formatTime(usePhoneEpochMs());
  const isOffline = usePhoneState(({ settings }) => settings.isOffline);
  const isCapturing = usePhoneState(({ app }) => app.stage === 'capturing');
  const isInRideApp = usePhoneState(({ screen }) => screen.type === 'rideApp');
  return (
    <div className="status-bar">
      <time>{time}</time>
      {isInRideApp && (
        <button type="button" onClick={() => showScreen({ type: 'app' })}>
          <ChevronLeft size={14} />
          {messages.returnToApp}
        </button>
      )}
      <button type="button" className="narrow-only" onClick={onOpenPanel}>
        <SlidersHorizontal size={14} />
        {messages.panelLabel}
      </button>
      <span className="status-icons">
        {isCapturing && <Cast size={14} />}
        {isOffline ? <WifiOff size={14} /> : <Wifi size={14} />}
      </span>
    </div>
  );
}
