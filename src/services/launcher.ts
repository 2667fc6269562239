import { fail, type Result, succeed } from '../domain/result';
import { getLocalization } from '../i18n/localization';
import type { Ports } from '../ports/ports';
import { NewerDatabaseError } from '../store/migrations';
import { getDeviceCountry, getDeviceLanguage } from './device-locale';
import { type Services, startServices } from './services';

export type LaunchFailure = 'newerDatabase' | 'unreadableDatabase';
export type LaunchResult = Result<Services, LaunchFailure>;

/** Lives outside React, so that the services outlast an Activity that Android destroys. */
export function createLauncher(ports: Ports) {
  let result = launchServices(ports);

  function retryLaunch(): LaunchResult {
    if (!result.ok) result = launchServices(ports);
    return result;
  }

  return {
    getResult: () => result,
    /** For the screens that cannot read the driver's preferences. */
    getDeviceLocalization: () =>
      getLocalization(getDeviceLanguage(ports.device), getDeviceCountry(ports.device)),
    retryLaunch,
    /** Only on the driver's confirmed request: an unreadable database is never replaced silently. */
    replaceDatabase(): LaunchResult {
      if (!result.ok) ports.database.deleteFile();
      return retryLaunch();
    },
  };
}

export type Launcher = ReturnType<typeof createLauncher>;

function launchServices(ports: Ports): LaunchResult {
  try {
    return succeed(startServices(ports));
  } catch (error) {
    return fail(error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase');
  }
}
