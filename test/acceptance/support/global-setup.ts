import { serveWebBuild } from './serve-web-build';

/** Returns the teardown, if it had to start a server. */
export default async function setUpTestDrive() {
  if (process.env.TEST_DRIVE_URL) return undefined;
  const { url, close } = await serveWebBuild();
  process.env.TEST_DRIVE_URL = url;
  return close;
}
