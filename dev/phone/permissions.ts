import type { Permissions, PromptedPermission } from './phone-settings';
import { type PhoneStore, updateSettings } from './phone-state';

/** Android draws its dialogs in another process, so they take no time from the app's own frame. */
const DIALOG_DELAY_MS = 150;

export function updatePermissions(store: PhoneStore, changes: Partial<Permissions>): void {
  updateSettings(store, { permissions: { ...store.getState().settings.permissions, ...changes } });
}

/** Like Android, remembers each answer except the one for screen capture. */
export async function requestPermission(store: PhoneStore, permission: PromptedPermission): Promise<boolean> {
  const presetAnswer = store.getState().settings.permissions[permission];
  if (presetAnswer !== 'ask') return presetAnswer === 'granted';

  await new Promise((resolve) => setTimeout(resolve, DIALOG_DELAY_MS));
  const isGranted = await new Promise<boolean>((answer) =>
    store.setState({ prompt: { permission, answer } }),
  );
  store.setState({ prompt: null });
  if (permission !== 'capture') updatePermissions(store, { [permission]: isGranted ? 'granted' : 'denied' });
  return isGranted;
}
