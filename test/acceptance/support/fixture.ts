import { test as baseTest, expect } from '@playwright/test';
import { type Drive, type DriveOptions, openTestDrive } from './open-test-drive';

export { expect };

export const test = baseTest.extend<{ openDrive(options?: DriveOptions): Promise<Drive> }>({
  /** Each call opens another phone. An uncaught error on any of them fails the test. */
  async openDrive({ browser }, use) {
    const drives: Drive[] = [];
    await use(async (options) => {
      const drive = await openTestDrive(browser, String(process.env.TEST_DRIVE_URL), options);
      drives.push(drive);
      return drive;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(drives.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },
});
