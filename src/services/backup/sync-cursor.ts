import type { Store } from '../../store/store';

interface SyncPosition {
  /** The account that the other fields belong to. */
  userId: string | null;
  /** The phone has merged every unit up to this revision of the server's. */
  revision: number;
  /** Epoch ms of the account's last upload. */
  savedAt: number | null;
  /** Whether a pull stopped before its last page. */
  isRestoreIncomplete: boolean;
  /** Units whose backup could not be decoded. They are neither merged nor overwritten. */
  corruptUnits: string[];
}

export const INITIAL_POSITION: SyncPosition = {
  userId: null,
  revision: 0,
  savedAt: null,
  isRestoreIncomplete: false,
  corruptUnits: [],
};

/** Stored in the database, so that it commits together with the records that it describes. */
export function createSyncCursor(store: Store) {
  const storedPosition = store.createDeviceValue<SyncPosition>('backupPosition');
  const getPosition = () => storedPosition.getValue() ?? INITIAL_POSITION;

  return {
    getPosition,
    updatePosition: (changes: Partial<SyncPosition>) =>
      storedPosition.setValue({ ...getPosition(), ...changes }),
  };
}

export type SyncCursor = ReturnType<typeof createSyncCursor>;
