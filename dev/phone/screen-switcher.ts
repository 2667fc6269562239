import type { Offer } from '../../src/domain/offer';
import { drawCard } from '../cards/draw-card';
import { recognizeScreenshot } from '../host/client';
import type { RecognizedText } from '../recognition/recognize-text';
import type { CoreConnection } from './core-connection';
import type { NativeEvent, NativeEvents } from './native-events';
import { isCoreUnavailable, type PhoneScreen, type PhoneStore } from './phone-state';

const FRAME_WIDTH_PX = 720;
const EMPTY_SVG = '<svg xmlns="http://www.w3.org/2000/svg"/>';

const createSvgBlob = (svg: string) => new Blob([svg], { type: 'image/svg+xml' });

/** Changes what the phone displays, and tells the core as Android would. */
export function createScreenSwitcher(store: PhoneStore, core: CoreConnection, nativeEvents: NativeEvents) {
  function showScreen(screen: PhoneScreen): void {
    const previousScreen = store.getState().screen;
    if (previousScreen.type === 'rideApp') {
      URL.revokeObjectURL(previousScreen.imageUrl);
      core.sendCommand({ type: 'readFrame', lines: [], boxes: [] });
      core.sendCommand({ type: 'setScreenBlack', isBlack: false });
    }
    if (screen.type === 'locked') core.sendCommand({ type: 'lockScreen' });
    core.sendCommand({ type: 'setAppCoversScreen', isCovering: screen.type === 'app' });
    store.setState({ screen, screenshotStatus: null });
  }

  function showRideApp(image: Blob, { lines, boxes }: RecognizedText): Promise<NativeEvent[]> {
    showScreen({ type: 'rideApp', imageUrl: URL.createObjectURL(image) });
    store.setState({ alerts: [] });
    // The core would otherwise take a card that is shown twice for one offer.
    core.skipCoreTime();
    return core.requestEvents({ type: 'readFrame', lines, boxes });
  }

  async function showCard(offer: Offer, isCutOff = false): Promise<void> {
    const colorScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
    const { country } = store.getState().app;
    const card = drawCard({ offer, country, colorScheme, widthPx: FRAME_WIDTH_PX, isCutOff });
    await showRideApp(createSvgBlob(card.svg), card);
    if (isCoreUnavailable(store.getState()) && !isCutOff) nativeEvents.emit({ name: 'offer', body: offer });
  }

  async function showScreenshot(file: Blob): Promise<void> {
    store.setState({ screenshotStatus: 'reading' });
    const recognition = await recognizeScreenshot(file);
    if (!recognition.ok) return store.setState({ screenshotStatus: recognition.error });
    const events = await showRideApp(file, recognition.value);
    const { coreStatus, app } = store.getState();
    const wasRead = coreStatus === 'ready' && app.stage === 'capturing';
    if (wasRead && events.length === 0) store.setState({ screenshotStatus: 'noOffer' });
  }

  /** What capture delivers when the ride app protects its window. */
  function showBlackScreen(): void {
    showScreen({ type: 'rideApp', imageUrl: URL.createObjectURL(createSvgBlob(EMPTY_SVG)) });
    core.sendCommand({ type: 'setScreenBlack', isBlack: true });
  }

  return { showScreen, showCard, showBlackScreen, showScreenshot };
}
