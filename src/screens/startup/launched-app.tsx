import { QueryClientProvider } from '@tanstack/react-query';
import { memo, useEffect, useState } from 'react';
import type { Services } from '../../services/services';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { RootNavigator } from '../navigation/root-navigator';
import { followChanges } from '../shared/follow-changes';
import { LocalizationContext } from '../shared/use-localization';
import { ServicesContext } from '../shared/use-services';
import { queryClient } from './query-client';

interface LaunchedAppProps {
  services: Services;
  onStackIndexChange(index: number): void;
}

/** Renders after each change to the services, to read the settings that every screen depends on. */
export const LaunchedApp = memo(function LaunchedApp({ services, onStackIndexChange }: LaunchedAppProps) {
  const { changes, settings } = services;
  const [, setVersion] = useState(changes.getVersion);
  useEffect(() => followChanges(changes, setVersion), [changes]);
  const isOnboarded = settings.isOnboarded();

  return (
    <ServicesContext value={services}>
      <LocalizationContext value={settings.getLocalization()}>
        <QueryClientProvider client={queryClient}>
          <RootNavigator isOnboarded={isOnboarded} onStackIndexChange={onStackIndexChange} />
          <DoubleTapGuard contentKey={isOnboarded} />
        </QueryClientProvider>
      </LocalizationContext>
    </ServicesContext>
  );
});
