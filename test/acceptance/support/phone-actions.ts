import type { Locator, Page } from '@playwright/test';
import type { SampleKind } from '../../../dev/cards/sample-offers';
import type { Permissions } from '../../../dev/phone/phone-settings';
import type { PanelMessages } from '../../../dev/test-drive/messages/es';
import type { Offer } from '../../../src/domain/offer';
import type { PaymentOutcome } from '../../stand-ins/local-server/local-billing';
import { STANDARD_OFFER } from '../../support/driver';

const clickButton = (parent: Locator, name: string) => parent.getByRole('button', { name }).click();

/** Operates the panel and the phone's system screens. */
export function createPhoneActions(page: Page, panelMessages: PanelMessages) {
  const { offers, permissions, device, clock, checkout, system } = panelMessages;
  const panel = page.locator('.panel');
  const phone = page.locator('.phone');

  /** On a narrow viewport, opens the panel for the length of `action`. */
  async function operatePanel(action: () => Promise<void>) {
    if (!(await panel.isVisible())) await clickButton(phone, panelMessages.panelLabel);
    await action();
    if (!(await phone.isVisible())) await clickButton(panel, panelMessages.closePanel);
  }

  const checkRadio = (group: string, name: string) =>
    panel.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).check();
  const selectPlatform = (platform: Offer['platform']) =>
    checkRadio(offers.platform, offers.platforms[platform]);
  const setSwitch = (name: string, isOn: boolean) =>
    operatePanel(() => panel.getByRole('switch', { name }).setChecked(isOn));

  return {
    panel,
    panelMessages,
    phone,
    bubble: phone.getByRole('region', { name: system.bubble }),

    showSampleCard: (kind: SampleKind, platform: Offer['platform'] = 'a') =>
      operatePanel(async () => {
        await selectPlatform(platform);
        await clickButton(panel, offers.samples[kind]);
      }),
    showTypedCard: (overrides: Partial<Offer> = {}) =>
      operatePanel(async () => {
        const { platform, ...numbers } = { ...STANDARD_OFFER, ...overrides };
        await selectPlatform(platform);
        for (const [name, value] of Object.entries(numbers))
          await panel.locator(`[name="${name}"]`).fill(String(value));
        await clickButton(panel, offers.sendTyped);
      }),
    pickScreenshot: (buffer: Buffer) =>
      panel
        .getByLabel(panelMessages.screenshot.pick)
        .setInputFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer }),
    returnToApp: () => clickButton(phone, panelMessages.returnToApp),

    setPermission: <Name extends keyof Permissions>(name: Name, value: Permissions[Name]) =>
      operatePanel(() => checkRadio(permissions.names[name], permissions.values[value])),
    answerPrompt: (answer: 'allow' | 'deny') =>
      phone.getByRole('button', { name: system[answer], exact: true }).click(),
    setOffline: (isOffline: boolean) => setSwitch(device.offline, isOffline),
    setLocked: (isLocked: boolean) => setSwitch(device.locked, isLocked),

    /** `localTime` is `YYYY-MM-DDTHH:mm` in the phone's time zone. */
    setClock: (localTime: string) =>
      operatePanel(async () => {
        await panel.getByLabel(clock.dateTime).fill(localTime);
        await clickButton(panel, clock.set);
      }),
    advanceClock: (durationMs: number) =>
      page.evaluate((ms) => window.phone?.clock.advanceTime(ms), durationMs),

    readSignInCode: async () => String(await panel.locator('samp').textContent()),
    openLocalCheckout: () => operatePanel(() => clickButton(panel, checkout.title)),
    settlePayment: (outcome: PaymentOutcome) => clickButton(phone, checkout.outcomes[outcome]),
  };
}
