import type { Signal } from '../../src/services/session/native-events';
import type { BubbleButton, HostCommand } from '../reader-host/protocol';
import type { NativeEvents } from './native-events';
import type { PhoneStore } from './phone-state';

/** The least that lets an offer be taken without a JDK: the app's content and two buttons, with no timers or alerts. */
export function createPlainEventBubble(store: PhoneStore, nativeEvents: NativeEvents) {
  let buttons: BubbleButton[] = [];

  const emitSignal = (body: Signal) => nativeEvents.emit({ name: 'signal', body });

  function dismissOffer(code: 'took' | 'skipped' | 'closed'): void {
    const { bubble } = store.getState();
    store.setState({ bubble: null });
    if (bubble?.type === 'offer') emitSignal({ code, offerId: bubble.content.offerId });
  }

  return function runCommand(command: HostCommand): void {
    switch (command.type) {
      case 'startCapture':
        buttons = (['skip', 'took'] as const).map((action) => ({
          action,
          label: command.config.labels[action],
          isEnabled: true,
        }));
        break;
      case 'showOffer':
        store.setState({ bubble: { type: 'offer', content: command.content, isExpanded: false, buttons } });
        break;
      case 'tapBubble':
        if (command.action !== 'toggle') dismissOffer(command.action === 'took' ? 'took' : 'skipped');
        break;
      case 'readFrame':
      case 'stopCapture':
        dismissOffer('closed');
        break;
      case 'lockScreen':
      case 'tapNotification':
        store.setState({ bubble: null, notification: null });
        emitSignal({ code: 'paused' });
        break;
    }
  };
}
