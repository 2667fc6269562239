import type { Ports } from '../ports/ports';
import { openStore } from '../store/store';
import { createAccountService } from './account/account';
import { startServerRefresh } from './account/server-refresh';
import { createBackupService } from './backup/backup';
import { startSyncScheduler } from './backup/sync-scheduler';
import { createCsvExportService } from './csv-export';
import { createDeletionService } from './deletion/deletion';
import { createEntitlementService } from './entitlement/entitlement';
import { createDayService } from './ledger/days';
import { createExpenseService } from './ledger/expenses';
import { createPlanService } from './ledger/plans';
import { createPromptService } from './ledger/prompts';
import { createTripService } from './ledger/trips';
import { startEventDispatcher } from './session/event-dispatcher';
import { createOfferQueue } from './session/offer-queue';
import { createSessionLog } from './session/session-log';
import { createSessionNotices } from './session/session-notices';
import { recoverSession } from './session/session-recovery';
import { createSessionRunner } from './session/session-runner';
import { createSettingsService } from './settings';
import { startPriceRefresh } from './stations/price-refresh';
import { createStationService } from './stations/stations';

/** Reads are synchronous. A write returns after its commit, and throws if nothing was saved. */
export function startServices(ports: Ports) {
  const store = openStore(ports.database, ports.clock);
  const settings = createSettingsService({ ...ports, store });
  const common = { ...ports, store, settings };

  const sessionLog = createSessionLog(common);
  const days = createDayService({ ...common, sessionLog });
  const plans = createPlanService({ ...common, days });
  const trips = createTripService({ ...common, days, plans });
  const expenses = createExpenseService({ ...common, days });
  const prompts = createPromptService(common);
  const csvExport = createCsvExportService({ ...common, days });
  const stations = createStationService(common);

  const account = createAccountService(common);
  const entitlement = createEntitlementService({ ...common, account });

  const offers = createOfferQueue({ store, trips });
  const notices = createSessionNotices(store.changes);
  const session = createSessionRunner({ ...common, days, plans, entitlement, sessionLog, offers, notices });

  const backup = createBackupService({ ...common, plans, session, account });
  const deletion = createDeletionService({ ...common, account, session, stations });

  recoverSession({ session, sessionLog, notices });
  const wasDeletionInterrupted = deletion.wasInterrupted();

  // Nothing below may throw: a port's listener cannot be removed, and a failed launch is retried.
  startEventDispatcher({ ...common, days, trips, session, sessionLog, offers, notices });
  startPriceRefresh({ ...common, sessionLog, stations });
  startSyncScheduler({ store, account, backup, sessionLog });
  startServerRefresh({ ...common, account, backup, deletion, entitlement }, wasDeletionInterrupted);

  return {
    changes: store.changes,
    settings,
    days,
    plans,
    trips,
    expenses,
    prompts,
    csvExport,
    stations,
    account,
    entitlement,
    offers,
    notices,
    session,
    backup,
    deletion,
  };
}

export type Services = ReturnType<typeof startServices>;
