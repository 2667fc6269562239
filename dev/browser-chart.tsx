import { use as registerExtensions } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { useBarChart } from '../src/adapters/use-bar-chart';
import type { ChartProps } from '../src/ports/chart';

registerExtensions([SVGRenderer]);

export default function BrowserChart(props: ChartProps) {
  return <div ref={useBarChart(props)} />;
}
