import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ChartProps } from './ports/chart';
import { ChartContext } from './screens/shared/use-chart';
import { LocalizationContext } from './screens/shared/use-localization';
import { CrashScreen } from './screens/startup/crash-screen';
import { LaunchFailureScreen } from './screens/startup/launch-failure-screen';
import { LaunchedApp } from './screens/startup/launched-app';
import type { Launcher } from './services/launcher';
import { ToastHost } from './ui/toast';
import { useAppFonts } from './ui/use-app-fonts';
import { ColorsContext, useSystemColors } from './ui/use-colors';

interface AppProps {
  launcher: Launcher;
  Chart: ComponentType<ChartProps>;
}

export function App({ launcher, Chart }: AppProps) {
  const areFontsReady = useAppFonts();
  const [launchResult, setLaunchResult] = useState(launcher.getResult);
  const [deviceLocalization] = useState(launcher.getDeviceLocalization);
  const [stackIndex, setStackIndex] = useState(0);
  const colors = useSystemColors();
  if (!areFontsReady) return null;

  return (
    <SafeAreaProvider>
      <ColorsContext value={colors}>
        <StatusBar style="auto" />
        {/* The failure screens cannot rely on the database, so they follow the phone's language. */}
        <LocalizationContext value={deviceLocalization}>
          {launchResult.ok ? (
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ChartContext value={Chart}>
                <LaunchedApp services={launchResult.value} onStackIndexChange={setStackIndex} />
              </ChartContext>
            </ErrorBoundary>
          ) : (
            <LaunchFailureScreen
              launcher={launcher}
              failure={launchResult.error}
              onResult={setLaunchResult}
            />
          )}
        </LocalizationContext>
        <ToastHost stackIndex={stackIndex} />
      </ColorsContext>
    </SafeAreaProvider>
  );
}
