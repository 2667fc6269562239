import { useServiceData } from '../shared/use-service-data';

/** Null when signed out. */
export const useAccountEmail = () => useServiceData(({ account }) => account.getEmail(), []);

/** Null when signed out. */
export const useBackupStatus = () => useServiceData(({ backup }) => backup.getStatus(), []);

export const useEntitlement = () => useServiceData(({ entitlement }) => entitlement.getEntitlement(), []);
