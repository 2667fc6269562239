import { useIsFocused } from '@react-navigation/native';
import { type DependencyList, useMemo, useSyncExternalStore } from 'react';
import type { Services } from '../../services/services';
import { useServices } from './use-services';

const subscribeToNothing = () => () => {};

/**
 * Calls `read` again after each change to the services or to `dependencies`.
 * A screen that is out of focus is not subscribed, and catches up when it regains focus.
 */
export function useServiceData<Data>(read: (services: Services) => Data, dependencies: DependencyList): Data {
  const services = useServices();
  const { subscribe, getVersion } = services.changes;
  const version = useSyncExternalStore(useIsFocused() ? subscribe : subscribeToNothing, getVersion);
  return useMemo(() => read(services), [services, version, ...dependencies]);
}
