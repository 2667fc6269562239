import type { ReceiptUse } from '../../domain/expense';
import type { ReceiptMismatch } from '../../domain/fuel-receipt';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';

const ANSWERS: ReceiptUse[] = ['recordOnly', 'chargeDay'];

interface ReceiptPromptProps {
  mismatch: ReceiptMismatch;
  onAnswer(receiptUse: ReceiptUse): void;
}

export function ReceiptPrompt({ mismatch, onAnswer }: ReceiptPromptProps) {
  const labels = useLocalization().messages.books.expense;
  const actions = ANSWERS.map((receiptUse) => ({
    label: labels.receiptActions[receiptUse],
    onPress: () => onAnswer(receiptUse),
  }));
  return <CautionNotice {...labels.mismatches[mismatch]} actions={actions} />;
}
