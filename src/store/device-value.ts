import type { Connection } from './connection';

/** A JSON value that belongs to this phone and is never backed up. */
interface DeviceValue<Value> {
  getValue(): Value | null;
  /** Null clears the value. */
  setValue(value: Value | null): void;
}

export function createDeviceValue<Value>(
  { execute, runTransaction }: Connection,
  name: string,
): DeviceValue<Value> {
  return {
    getValue() {
      const [row] = execute<{ json: string }>('SELECT json FROM deviceValues WHERE name = ?', [name]);
      return row ? JSON.parse(row.json) : null;
    },
    setValue(value) {
      runTransaction(() =>
        execute('INSERT OR REPLACE INTO deviceValues VALUES (?, ?)', [name, JSON.stringify(value)]),
      );
    },
  };
}
