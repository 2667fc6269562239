import { enableScreens } from 'react-native-screens';
import './android-behavior.css';

/** Removes the differences from Android that cost the browser layout or time. */
export function applyAndroidBehavior(): void {
  // Android's default. Without it, a browser keeps painting the tabs beneath the open one.
  enableScreens();

  // On Android, a field's caret ends with its focus.
  addEventListener('focusin', ({ target, relatedTarget }) => {
    if (relatedTarget instanceof HTMLInputElement && !(target instanceof HTMLInputElement))
      getSelection()?.empty();
  });
}
