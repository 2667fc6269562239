import { type Day, type DayRecords, summarizeDay } from '../../domain/day';
import type { DateRange, LocalDate } from '../../domain/local-date';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SessionLog } from '../session/session-log';

type Dependencies = Pick<Ports, 'clock'> & { store: Store; sessionLog: SessionLog };

/** Reads days. Every total is computed from the records; none is stored. */
export function createDayService({ store, clock, sessionLog }: Dependencies) {
  /** Today's date, or the date of the open session's plan when that has run past midnight. */
  function getCurrentDate(): LocalDate {
    return sessionLog.findOpenSession()?.date ?? clock.getLocalDate();
  }

  /** The days in `range` that have records, newest first. */
  function listDays(range: DateRange): Day[] {
    const recordsByDate = new Map<LocalDate, DayRecords>();
    function getRecords(date: LocalDate): DayRecords {
      const records = recordsByDate.get(date) ?? createEmptyRecords(date);
      recordsByDate.set(date, records);
      return records;
    }

    for (const plan of store.plans.listRecords(range)) getRecords(plan.date).plan = plan;
    for (const trip of store.trips.listRecords(range)) getRecords(trip.date).trips.push(trip);
    for (const expense of store.expenses.listRecords(range)) getRecords(expense.date).expenses.push(expense);
    for (const session of store.sessions.listRecords(range)) getRecords(session.date).sessions.push(session);

    const currentDate = getCurrentDate();
    return [...recordsByDate.values()]
      .sort((first, second) => (first.date < second.date ? 1 : -1))
      .map((records) => summarizeDay(records, currentDate));
  }

  function getDay(date: LocalDate): Day {
    return listDays({ from: date, to: date })[0] ?? summarizeDay(createEmptyRecords(date), date);
  }

  return {
    getCurrentDate,
    getDay,
    getCurrentDay: () => getDay(getCurrentDate()),
    listDays,
    listRecordedDates: store.listRecordedDates,
  };
}

export type DayService = ReturnType<typeof createDayService>;

function createEmptyRecords(date: LocalDate): DayRecords {
  return { date, plan: null, trips: [], expenses: [], sessions: [] };
}
