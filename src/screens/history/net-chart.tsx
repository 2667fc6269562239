import { Suspense, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import type { DailyNet } from '../../domain/period';
import { ErrorState } from '../../ui/error-state';
import { LoadingState } from '../../ui/loading-state';
import { useColors } from '../../ui/use-colors';
import { useChart } from '../shared/use-chart';
import { useLocalization } from '../shared/use-localization';
import { createChartOption } from './chart-option';

const CHART_HEIGHT = 140;

interface NetChartProps {
  dailyNets: DailyNet[];
  bestDay: DailyNet;
}

/** A chart that fails to load or draw leaves the rest of History usable. */
export function NetChart(props: NetChartProps) {
  const { chart } = useLocalization().messages.history;
  return (
    <ErrorBoundary fallback={<ErrorState {...chart.failed} />}>
      <ChartFrame {...props} />
    </ErrorBoundary>
  );
}

function ChartFrame({ dailyNets, bestDay }: NetChartProps) {
  const Chart = useChart();
  const colors = useColors();
  const localization = useLocalization();
  const { messages, formatDate, formatMoney } = localization;
  const labels = messages.history.chart;
  const [width, setWidth] = useState(0);
  const option = useMemo(
    () => createChartOption(dailyNets, colors, localization),
    [dailyNets, colors, localization],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={labels.description(formatDate(bestDay.date, 'long'), formatMoney(bestDay.net))}
      style={styles.frame}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Suspense fallback={<LoadingState label={labels.loading} />}>
        {width > 0 && <Chart option={option} width={width} height={CHART_HEIGHT} />}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
});
