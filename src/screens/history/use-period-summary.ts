import type { DateRange } from '../../domain/local-date';
import { type PeriodSummary, summarizePeriod } from '../../domain/period';
import { useServiceData } from '../shared/use-service-data';

export function usePeriodSummary(range: DateRange): PeriodSummary {
  return useServiceData(({ days }) => summarizePeriod(range, days.listDays(range)), [range.from, range.to]);
}
