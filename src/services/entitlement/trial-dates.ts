import type { LocalDate } from '../../domain/local-date';
import { addTrialDate, mergeTrialDates, TRIAL_DAY_COUNT } from '../../domain/trial';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { AccountService } from '../account/account';

type Dependencies = Pick<Ports, 'accounts'> & { store: Store; account: AccountService };

export function createTrialDates({ accounts, store, account }: Dependencies) {
  const storedDates = store.createDeviceValue<LocalDate[]>('trialDates');
  const getDates = () => storedDates.getValue() ?? [];
  /** The account whose trial the server holds as used up. Further requests would only spend mobile data. */
  let exhaustedUserId: string | null = null;

  async function syncDates(): Promise<void> {
    if (!(await account.isSignedIn()) || account.getUserId() === exhaustedUserId) return;
    const result = await account.callWithToken((token) => accounts.mergeTrialDates(token, getDates()));
    if (!result.ok) return;
    storedDates.setValue(mergeTrialDates(getDates(), result.value.dates));
    if (result.value.dates.length >= TRIAL_DAY_COUNT) exhaustedUserId = account.getUserId();
  }

  return {
    getDates,
    countDrivingDay: (date: LocalDate) => storedDates.setValue(addTrialDate(getDates(), date)),
    syncDates,
  };
}
