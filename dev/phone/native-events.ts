import type { HostResponse } from '../reader-host/protocol';

export type NativeEvent = HostResponse['events'][number];
type Listener = (body: unknown) => void;

/** Plays the bridge that carries the native module's events to the app. */
export function createNativeEvents() {
  const listeners: Record<NativeEvent['name'], Listener[]> = { offer: [], signal: [] };
  return {
    addListener(name: NativeEvent['name'], listener: Listener): void {
      listeners[name].push(listener);
    },
    emit({ name, body }: NativeEvent): void {
      for (const listener of listeners[name]) listener(body);
    },
  };
}

export type NativeEvents = ReturnType<typeof createNativeEvents>;
