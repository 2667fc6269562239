import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useSyncExternalStore } from 'react';
import type { Services } from '../../services/services';
import { LocalizationContext } from '../shared/use-localization';
import { ServicesContext } from '../shared/use-services';

// The services report a missing network themselves, and the driver decides when to retry.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  const localization = useSyncExternalStore(services.changes.subscribe, services.settings.getLocalization);
  return (
    <ServicesContext value={services}>
      <LocalizationContext value={localization}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </LocalizationContext>
    </ServicesContext>
  );
}
