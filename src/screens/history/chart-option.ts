import type { EChartsCoreOption } from 'echarts/core';
import { toPesos } from '../../domain/money';
import type { DailyNet } from '../../domain/period';
import type { Localization } from '../../i18n/localization';
import { type Colors, fontFamilies, spacing } from '../../ui/tokens';

const AXIS_FONT_SIZE = 12;
const DAYS_PER_WEEK = 7;

/** Tells a missed goal from a reached one by lightness as well as by hue. */
const MISSED_GOAL_OPACITY = 0.62;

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
    // ECharts shrinks the grid until the labels fit `outerBounds`, but on a phone it only estimates their width.
    grid: {
      top: spacing.sm,
      right: 0,
      bottom: 0,
      left: 0,
      outerBounds: { left: spacing.xs, right: spacing.xs },
    },
    xAxis: {
      type: 'category',
      data: dailyNets.map(({ date }) => formatDate(date, isWeek ? 'dayName' : 'short')),
      axisLabel: { ...labelStyle, interval: isWeek ? 0 : DAYS_PER_WEEK - 1, hideOverlap: true },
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
        itemStyle: getBarStyle(dailyNet, colors),
      })),
    },
  };
}

function getBarStyle({ net, isGoalReached }: DailyNet, colors: Colors) {
  if (net < 0) return { color: colors.negative };
  return isGoalReached
    ? { color: colors.positive }
    : { color: colors.secondaryText, opacity: MISSED_GOAL_OPACITY };
}
