import { randomUUID } from 'node:crypto';
import type { Device } from '../../src/ports/device';

export class TestDevice implements Device {
  regionCode = 'MX';
  languageCode = 'es';
  openedUrls: string[] = [];

  private foregroundListeners: (() => void)[] = [];

  enterForeground() {
    for (const listener of this.foregroundListeners) listener();
  }

  getRegionCode() {
    return this.regionCode;
  }

  getLanguageCode() {
    return this.languageCode;
  }

  createUuid() {
    return randomUUID();
  }

  addForegroundListener(listener: () => void) {
    this.foregroundListeners.push(listener);
  }

  async openAppSettings() {}

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }
}
