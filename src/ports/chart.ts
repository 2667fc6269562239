import type { EChartsCoreOption } from 'echarts/core';

/** Props of the component that draws an ECharts option. The entry point supplies it, lazily loaded. */
export interface ChartProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}
