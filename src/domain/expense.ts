import type { LocalDate } from './local-date';
import type { Centavos } from './money';

export const EXPENSE_CATEGORIES = ['fuel', 'toll', 'rent', 'wash', 'tyre', 'oil', 'data', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** `recordOnly` marks a receipt that is not its day's fuel: a tank for several days, or a small top-up. */
export type ReceiptUse = 'chargeDay' | 'recordOnly';

export interface Expense {
  id: string;
  date: LocalDate;
  category: ExpenseCategory;
  amount: Centavos;
  /** Null unless `category` is `fuel`. */
  litres: number | null;
  /** Null unless `category` is `fuel`. */
  receiptUse: ReceiptUse | null;
  note: string | null;
  /** Epoch ms. */
  createdAt: number;
}

export function isExpenseCharged(expense: Pick<Expense, 'receiptUse'>): boolean {
  return expense.receiptUse !== 'recordOnly';
}
