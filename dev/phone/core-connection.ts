import { MS_PER_MINUTE } from '../../src/domain/units';
import type { Clock } from '../../src/ports/clock';
import { openCoreSocket } from '../host/client';
import type { CoreStartResult } from '../host/protocol';
import type { HostCommand, HostRequest, HostResponse } from '../reader-host/protocol';
import type { NativeEvent, NativeEvents } from './native-events';
import { isCoreUnavailable, type PhoneStore } from './phone-state';
import { createPlainEventBubble } from './plain-event-bubble';

/** Longer than any timer of the core. A longer step would only replay a heartbeat thousands of times. */
const MAX_TIME_STEP_MS = MS_PER_MINUTE;

interface PendingRequest {
  request: HostRequest;
  resolve(events: NativeEvent[]): void;
}

/** Connects to this tab's Kotlin core. Commands wait while it starts, and go to a plain bubble if it cannot. */
export function connectToCore(store: PhoneStore, clock: Clock, nativeEvents: NativeEvents) {
  const socket = openCoreSocket();
  const runPlainCommand = createPlainEventBubble(store, nativeEvents);
  const pendingRequests: PendingRequest[] = [];
  let coreTimeMs = 0;
  let lastMonotonicMs = clock.getMonotonicMs();
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to the events with which the core answered. */
  function requestEvents(command: HostCommand): Promise<NativeEvent[]> {
    const monotonicMs = clock.getMonotonicMs();
    coreTimeMs += Math.min(monotonicMs - lastMonotonicMs, MAX_TIME_STEP_MS);
    lastMonotonicMs = monotonicMs;
    return new Promise((resolve) => dispatchRequest({ request: { nowMs: coreTimeMs, command }, resolve }));
  }

  function sendCommand(command: HostCommand): void {
    void requestEvents(command);
  }

  function dispatchRequest(pending: PendingRequest): void {
    const state = store.getState();
    if (isCoreUnavailable(state)) {
      runPlainCommand(pending.request.command);
      pending.resolve([]);
      return;
    }
    pendingRequests.push(pending);
    if (state.coreStatus === 'ready') socket.send(JSON.stringify(pending.request));
  }

  function setCoreStatus(coreStatus: CoreStartResult): void {
    store.setState({ coreStatus });
    // A card that waited for the compiler must still get its full time on the bubble.
    lastMonotonicMs = clock.getMonotonicMs();
    for (const pending of pendingRequests.splice(0)) dispatchRequest(pending);
  }

  function handleResponse({ events, alerts, nextTimerMs, ...views }: HostResponse): void {
    pendingRequests.shift()?.resolve(events);
    store.setState(alerts.length > 0 ? { ...views, alerts } : views);
    clearTimeout(timer);
    if (nextTimerMs !== null && !store.getState().settings.clock.isFrozen) {
      timer = setTimeout(() => sendCommand({ type: 'advanceTime' }), nextTimerMs - coreTimeMs);
    }
    for (const event of events) nativeEvents.emit(event);
  }

  socket.addEventListener('message', ({ data }) => {
    const message: CoreStartResult | HostResponse = JSON.parse(data);
    if (typeof message === 'string') setCoreStatus(message);
    else handleResponse(message);
  });
  socket.addEventListener('close', () => {
    const { coreStatus, notification } = store.getState();
    if (coreStatus !== 'missingJdk') setCoreStatus('failed');
    const hasLostCapture = coreStatus === 'ready' && notification?.type === 'session';
    if (hasLostCapture) runPlainCommand({ type: 'tapNotification', action: 'pause' });
  });
  store.subscribe((state, previous) => {
    if (state.settings.clock !== previous.settings.clock) sendCommand({ type: 'advanceTime' });
  });

  return {
    sendCommand,
    requestEvents,
    /** Expires the core's timers and its memory of recent cards, without moving the app's clock. */
    skipCoreTime(): void {
      coreTimeMs += MAX_TIME_STEP_MS;
      sendCommand({ type: 'advanceTime' });
    },
  };
}

export type CoreConnection = ReturnType<typeof connectToCore>;
