import { type Day, summarizeDay } from '../../domain/day';
import type { Expense } from '../../domain/expense';
import { findReceiptMismatch, type ReceiptMismatch } from '../../domain/fuel-receipt';
import type { LocalDate } from '../../domain/local-date';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';
import type { DayService } from './days';
import { deleteWithUndo, saveWithUndo, type Undo } from './undo';

type Dependencies = Pick<Ports, 'clock' | 'device'> & {
  store: Store;
  settings: SettingsService;
  days: DayService;
};

export function createExpenseService({ store, clock, device, settings, days }: Dependencies) {
  /** The id is fixed when the form opens, so that a double tap on Save stores one expense. */
  function createDraft(): Omit<Expense, 'amount'> {
    return {
      id: device.createUuid(),
      date: days.getCurrentDate(),
      category: 'fuel',
      litres: null,
      receiptUse: settings.getPreferences().receiptUse,
      note: null,
      createdAt: clock.getEpochMs(),
    };
  }

  /** The open session's date is later than today's when the clock or time zone has moved back. */
  function getLatestDate(): LocalDate {
    const today = clock.getLocalDate();
    const currentDate = days.getCurrentDate();
    const isSessionAhead = currentDate > today;
    return isSessionAhead ? currentDate : today;
  }

  /** The expense's day as it would be after saving. */
  function previewDay(expense: Expense): Day {
    const day = days.getDay(expense.date);
    const otherExpenses = day.expenses.filter(({ id }) => id !== expense.id);
    return summarizeDay(
      { ...day, expenses: [...otherExpenses, normalizeExpense(expense)] },
      days.getCurrentDate(),
    );
  }

  /** Null unless `expense` is a receipt that is charged to its day. */
  function findMismatch(expense: Expense): ReceiptMismatch | null {
    if (normalizeExpense(expense).receiptUse !== 'chargeDay') return null;
    return findReceiptMismatch(previewDay(expense), days.getCurrentDate());
  }

  function saveExpense(input: Expense): Undo {
    if (input.date > getLatestDate()) throw new RangeError(`Expense date ${input.date} is in the future`);
    const expense = normalizeExpense(input);
    return store.runTransaction(() => {
      if (expense.receiptUse) settings.savePreferences({ receiptUse: expense.receiptUse });
      return saveWithUndo(store.expenses, expense);
    });
  }

  return {
    createDraft,
    getLatestDate,
    previewDay,
    findMismatch,
    saveExpense,
    findExpense: store.expenses.findRecord,
    deleteExpense: (id: string) => deleteWithUndo(store.expenses, id),
  };
}

function normalizeExpense(expense: Expense): Expense {
  return expense.category === 'fuel' ? expense : { ...expense, litres: null, receiptUse: null };
}
