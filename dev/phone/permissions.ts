import type { Permissions, PromptedPermission } from './phone-settings';
import { type PhoneStore, updateSettings } from './phone-state';

export function updatePermissions(store: PhoneStore, changes: Partial<Permissions>): void {
  updateSettings(store, { permissions: { ...store.getState().settings.permissions, ...changes } });
}

/** Like Android, remembers each answer except the one for screen capture. */
export async function requestPermission(store: PhoneStore, permission: PromptedPermission): Promise<boolean> {
  const presetAnswer = store.getState().settings.permissions[permission];
  if (presetAnswer !== 'ask') return presetAnswer === 'granted';

  const isGranted = await new Promise<boolean>((answer) =>
    store.setState({ prompt: { permission, answer } }),
  );
  store.setState({ prompt: null });
  if (permission !== 'capture') updatePermissions(store, { [permission]: isGranted ? 'granted' : 'denied' });
  return isGranted;
}
