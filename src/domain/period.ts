import type { Day } from './day';
import { type DateRange, getPeriodRange, type LocalDate, type PeriodKind, shiftDate } from './local-date';
import { type Centavos, ZERO_CENTAVOS } from './money';
import { COST_KINDS, sumPeriodTotals, type Totals } from './totals';

export const RECENT_DAY_COUNT = 30;

export interface DailyNet {
  date: LocalDate;
  net: Centavos;
  isGoalReached: boolean;
}

export interface PeriodSummary {
  totals: Totals;
  /** One for every date of the period, oldest first. */
  dailyNets: DailyNet[];
  /** Newest first. */
  recordedDates: LocalDate[];
  /** Null while every net is zero, when there is nothing to chart. */
  bestDay: DailyNet | null;
  plannedDayCount: number;
  reachedGoalCount: number;
}

export function getRecentRange(lastDate: LocalDate): DateRange {
  return { from: shiftDate(lastDate, 1 - RECENT_DAY_COUNT), to: lastDate };
}

export function getAdjacentPeriod(kind: PeriodKind, range: DateRange, direction: -1 | 1): DateRange {
  return getPeriodRange(kind, shiftDate(direction < 0 ? range.from : range.to, direction));
}

/** `days` are the days of `range` that have records, newest first. */
export function summarizePeriod(range: DateRange, days: readonly Day[]): PeriodSummary {
  const recordedNets = days.map(toDailyNet);
  const netsByDate = new Map(recordedNets.map((dailyNet) => [dailyNet.date, dailyNet]));
  return {
    totals: sumPeriodTotals(days.map((day) => day.totals)),
    dailyNets: listDates(range).map(
      (date) => netsByDate.get(date) ?? { date, net: ZERO_CENTAVOS, isGoalReached: false },
    ),
    recordedDates: days.map((day) => day.date),
    bestDay: findBestDay(recordedNets),
    plannedDayCount: days.filter((day) => day.plan).length,
    reachedGoalCount: recordedNets.filter((dailyNet) => dailyNet.isGoalReached).length,
  };
}

/** Largest first. `fraction` is of the income, or of all costs when they exceed it. */
export function listCostShares({ costs, income, totalCost }: Totals) {
  return COST_KINDS.filter((kind) => costs[kind] > 0)
    .map((kind) => ({ kind, amount: costs[kind], fraction: costs[kind] / Math.max(income, totalCost) }))
    .sort((first, second) => second.amount - first.amount);
}

function toDailyNet({ date, totals, progress }: Day): DailyNet {
  return { date, net: totals.net, isGoalReached: progress?.isGoalReached ?? false };
}

function findBestDay(dailyNets: readonly DailyNet[]): DailyNet | null {
  return dailyNets.filter(({ net }) => net !== 0).sort((first, second) => second.net - first.net)[0] ?? null;
}

function listDates({ from, to }: DateRange): LocalDate[] {
  const dates = [];
  for (let date = from; date <= to; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}
