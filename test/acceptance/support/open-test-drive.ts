import type { Browser, Page, ViewportSize } from '@playwright/test';
import { type Backend, HOST_PATHS } from '../../../dev/host/protocol';
import type { Permissions, PhoneSettings } from '../../../dev/phone/phone-settings';
import { PANEL_MESSAGES } from '../../../dev/test-drive/messages';
import type { CountryCode, Language } from '../../../src/domain/countries';
import { getLocalization } from '../../../src/i18n/localization';
import { createManualClock } from '../../stand-ins/manual-clock';
import type { TestApp } from '../../support/app';
import { createPhoneActions } from './phone-actions';
import { seedStorage } from './seed-storage';

const TIME_ZONES = { MX: 'America/Mexico_City', AR: 'America/Argentina/Buenos_Aires' };
const GRANTED_PERMISSIONS: Permissions = {
  overlay: 'granted',
  capture: 'granted',
  notifications: 'granted',
  location: 'granted',
};

/** Covers the first Metro bundle and the first Kotlin compilation. */
const STARTUP_TIMEOUT_MS = 150_000;

export interface DriveOptions {
  /** The phone starts with this app's database, time, country and language. */
  seed?: TestApp;
  country?: CountryCode;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: ViewportSize;
  hasTouch?: boolean;
  /** Those left out are granted. */
  permissions?: Partial<Permissions>;
  /** The clock stands still at this time until a test moves it. */
  startEpochMs?: number;
  /** A running server to use in place of the local accounts, billing and backups. */
  backend?: Backend;
}

export async function openTestDrive(browser: Browser, url: string, options: DriveOptions = {}) {
  const { seed, colorScheme = 'light', viewport = { width: 1280, height: 720 }, backend = null } = options;
  const settings = createPhoneSettings(options);
  const { region, language } = settings;
  const context = await browser.newContext({
    colorScheme,
    viewport,
    hasTouch: options.hasTouch,
    locale: `${language}-${region}`,
    timezoneId: TIME_ZONES[region],
  });
  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  await page.route(`**${HOST_PATHS.backend}`, (route) => route.fulfill({ body: JSON.stringify(backend) }));
  // Against a dev server, an edit must not reload the page mid-test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await seedStorage(page, url, settings, seed?.ports.database.exportFile());
  await page.goto(url, { timeout: STARTUP_TIMEOUT_MS });
  await waitForStartup(page);

  return {
    ...getLocalization(language, region),
    ...createPhoneActions(page, PANEL_MESSAGES[language]),
    page,
    pageErrors,
    app: page.frameLocator('iframe[title="Rinde"]'),
    /** Ends the app's process and its capture, as Android may at any time. */
    async reloadPage() {
      await page.reload();
      await waitForStartup(page);
    },
  };
}

export type Drive = Awaited<ReturnType<typeof openTestDrive>>;

function createPhoneSettings({
  seed,
  country,
  language,
  permissions,
  startEpochMs,
}: DriveOptions): PhoneSettings {
  const seedLocalization = seed?.settings.getLocalization();
  const clock = seed?.ports.clock ?? createManualClock();
  return {
    region: country ?? seedLocalization?.country ?? 'MX',
    language: language ?? seedLocalization?.language ?? 'es',
    isOffline: false,
    permissions: { ...GRANTED_PERMISSIONS, ...permissions },
    clock: { isFrozen: true, epochMs: startEpochMs ?? clock.getEpochMs() },
  };
}

async function waitForStartup(page: Page): Promise<void> {
  await page.locator('main[data-started="true"]').waitFor({ timeout: STARTUP_TIMEOUT_MS });
}
