import type { EChartsCoreOption } from 'echarts/core';
import { toPesos } from '../../domain/money';
import type { DailyNet } from '../../domain/period';
import type { Localization } from '../../i18n/localization';
import { type Colors, fontFamilies, spacing } from '../../ui/tokens';

const AXIS_FONT_SIZE = 12;
const DAYS_PER_WEEK = 7;

export function createChartOption(
  dailyNets: readonly DailyNet[],
  colors: Colors,
  { formatDate, formatNumber }: Localization,
): EChartsCoreOption {
  const labelStyle = {
    color: colors.secondaryText,
    fontFamily: fontFamilies.semiBold,
    fontSize: AXIS_FONT_SIZE,
  };
  const isWeek = dailyNets.length === DAYS_PER_WEEK;
  return {
    // On a phone, every frame of an animation renders the whole SVG again through React.
    animation: false,
    grid: { top: spacing.sm, right: 0, bottom: 0, left: 0 },
    xAxis: {
      type: 'category',
      data: dailyNets.map(({ date }) => formatDate(date, isWeek ? 'dayName' : 'short')),
      axisLabel: { ...labelStyle, interval: isWeek ? 0 : DAYS_PER_WEEK - 1 },
      axisLine: { lineStyle: { color: colors.secondaryText } },
      axisTick: { show: false },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      axisLabel: { ...labelStyle, formatter: (pesos: number) => formatNumber(pesos) },
      splitLine: { lineStyle: { color: colors.hairline } },
    },
    series: {
      type: 'bar',
      silent: true,
      barCategoryGap: '28%',
      data: dailyNets.map((dailyNet) => ({
        value: toPesos(dailyNet.net),
        itemStyle: { color: getBarColor(dailyNet, colors) },
      })),
    },
  };
}

function getBarColor({ net, isGoalReached }: DailyNet, colors: Colors): string {
  if (net < 0) return colors.negative;
  return isGoalReached ? colors.positive : colors.action;
}
