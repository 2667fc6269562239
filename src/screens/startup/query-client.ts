import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default, a timer, would show a button's busy state a frame after its tap.
notifyManager.setScheduler(queueMicrotask);

// The services report a missing network themselves, and the driver decides when to retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
