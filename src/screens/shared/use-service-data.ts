import { replaceEqualDeep } from '@tanstack/react-query';
import { type DependencyList, useMemo, useRef } from 'react';
import type { Services } from '../../services/services';
import { ChangeVersionContext } from './change-version-provider';
import { useRequiredContext } from './use-required-context';
import { useServices } from './use-services';

/**
 * Calls `read` again after each change to the services or to `dependencies`.
 * The parts of the result that are unchanged keep their identity, so their rows and charts are not redrawn.
 */
export function useServiceData<Data>(read: (services: Services) => Data, dependencies: DependencyList): Data {
  const services = useServices();
  const version = useRequiredContext(ChangeVersionContext, 'ChangeVersionContext');
  const previousData = useRef<Data>(undefined);
  const data = useMemo(
    () => replaceEqualDeep(previousData.current, read(services)),
    [services, version, ...dependencies],
  );
  previousData.current = data;
  return data;
}
