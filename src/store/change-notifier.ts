/** Announces that stored or in-memory state changed. Listeners read what they need again. */
export interface ChangeNotifier {
  /** `listener` must not throw. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Increases with every change. */
  getVersion(): number;
  notifyListeners(): void;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<() => void>();
  let version = 0;

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getVersion: () => version,
    notifyListeners() {
      version += 1;
      for (const listener of listeners) listener();
    },
  };
}
