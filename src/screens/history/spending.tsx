import { Fragment } from 'react';
import { View } from 'react-native';
import { listCostShares } from '../../domain/period';
import type { Totals } from '../../domain/totals';
import { AmountRow } from '../../ui/amount-row';
import { SectionHeading } from '../../ui/section-heading';
import { ShareBar } from '../../ui/share-bar';
import { useLocalization } from '../shared/use-localization';

export function Spending({ totals }: { totals: Totals }) {
  const { messages, country, formatMoney, formatDeduction } = useLocalization();
  const labels = messages.history.spending;
  const costLabels = messages.common.expenseCategories[country];

  return (
    <View>
      <SectionHeading title={labels.title} />
      <AmountRow label={labels.income} value={formatMoney(totals.income)} />
      {listCostShares(totals).map(({ kind, amount, fraction }) => (
        <Fragment key={kind}>
          <AmountRow label={costLabels[kind]} value={formatDeduction(amount)} />
          <ShareBar fraction={fraction} />
        </Fragment>
      ))}
      <AmountRow isTotal label={messages.books.totals.net} value={formatMoney(totals.net)} />
    </View>
  );
}
