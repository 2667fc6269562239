import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Expense, ReceiptUse } from '../../domain/expense';
import type { Centavos } from '../../domain/money';
import { Button } from '../../ui/button';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';
import { DayNetEffect } from './day-net-effect';
import { ReceiptPrompt } from './receipt-prompt';
import type { ExpenseDraft, ExpenseForm } from './use-expense-form';

/** An unusual receipt is questioned on Save, since every amount looks like a top-up while it is half typed. */
export function ExpenseFooter({ draft, form }: { draft: ExpenseDraft; form: ExpenseForm }) {
  const { books, common } = useLocalization().messages;
  const { expenses } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const [promptedAmount, setPromptedAmount] = useState<Centavos | null>(null);

  const { amount } = form.values;
  const typedExpense = amount ? { ...draft, ...form.values, amount } : null;
  const mismatch = typedExpense?.amount === promptedAmount ? expenses.findMismatch(typedExpense) : null;

  function saveExpense(expense: Expense): void {
    writeAndGoBack(() => expenses.saveExpense(expense), books.expense.saved);
  }

  const saveOrPrompt = form.handleSubmit((values) => {
    const expense = { ...draft, ...values };
    if (expenses.findMismatch(expense)) {
      Keyboard.dismiss();
      setPromptedAmount(expense.amount);
    } else {
      saveExpense(expense);
    }
  });

  const saveAnswer = (receiptUse: ReceiptUse) =>
    form.handleSubmit((values) => saveExpense({ ...draft, ...values, receiptUse }))();

  return (
    <>
      {mismatch && <ReceiptPrompt mismatch={mismatch} onAnswer={saveAnswer} />}
      {typedExpense && <DayNetEffect expense={typedExpense} />}
      <Button label={common.save} isDisabled={mismatch !== null} onPress={saveOrPrompt} />
    </>
  );
}
