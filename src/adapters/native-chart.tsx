// The package's main entry also imports Skia, which is not installed.
import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { use as registerExtensions } from 'echarts/core';
import type { ChartProps } from '../ports/chart';
import { useBarChart } from './use-bar-chart';

registerExtensions([SVGRenderer]);

export default function NativeChart(props: ChartProps) {
  // The chart's gesture handler would capture the touches that scroll the list around it.
  return <SvgChart ref={useBarChart(props)} handleGesture={false} />;
}
