import { fail, type Result, succeed } from '../../domain/result';
import type { Device } from '../../ports/device';

export async function openWebPage(device: Device, url: string): Promise<Result<null, 'browserUnavailable'>> {
  try {
    await device.openUrl(url);
    return succeed(null);
  } catch {
    return fail('browserUnavailable');
  }
}
