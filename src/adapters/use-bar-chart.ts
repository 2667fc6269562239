// Metro does not tree-shake, so `echarts/charts` and `echarts/components` would bundle every chart type.
import 'echarts/lib/chart/bar';
import 'echarts/lib/component/gridSimple';
import { init } from 'echarts/core';
import { useEffect, useRef } from 'react';
import type { ChartProps } from '../ports/chart';

/** Draws `option` on the element that receives the returned ref. The caller registers an SVG renderer. */
export function useBarChart({ option, width, height }: ChartProps) {
  const surfaceRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const chart = init(surfaceRef.current, null, { renderer: 'svg', width, height });
    chart.setOption(option);
    return () => chart.dispose();
  }, [option, width, height]);

  return surfaceRef;
}
