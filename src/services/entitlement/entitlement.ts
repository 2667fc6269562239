import type { LocalDate } from '../../domain/local-date';
import { addTrialDate, isCoveredByTrial } from '../../domain/trial';
import type { Store } from '../../store/store';

export function createEntitlementService({ store }: { store: Store }) {
  const trialDates = store.createDeviceValue<LocalDate[]>('trialDates');
  const getTrialDates = () => trialDates.getValue() ?? [];

  return {
    canStartSession: (date: LocalDate) => isCoveredByTrial(getTrialDates(), date),
    countDrivingDay: (date: LocalDate) => trialDates.setValue(addTrialDate(getTrialDates(), date)),
  };
}
