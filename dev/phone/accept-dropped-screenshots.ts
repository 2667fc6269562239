import type { Phone } from './phone';

/** Called in both windows, because drag events do not leave the app's iframe. */
export function acceptDroppedScreenshots({ showScreenshot }: Phone): void {
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    const file = event.dataTransfer?.files[0];
    if (!file) return;
    event.preventDefault();
    void showScreenshot(file);
  });
}
