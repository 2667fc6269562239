import { CautionNotice } from '../../ui/caution-notice';
import { LoadingState } from '../../ui/loading-state';
import { SignPanel } from '../../ui/sign-panel';
import { Statistic } from '../../ui/statistic';
import { Text } from '../../ui/text';
import { describeFailure } from '../account/descriptions';
import { useLocalization } from '../shared/use-localization';
import { useMonthlyPrice } from './use-monthly-price';

export function PricePanel() {
  const localization = useLocalization();
  const { account, common } = localization.messages;
  const { data: price, isFetching, refetch } = useMonthlyPrice();

  if (price?.ok) {
    return (
      <SignPanel>
        <Statistic
          variant="figure"
          label={account.paywall.monthlyPrice}
          value={localization.formatMoney(price.value)}
        />
        <Text variant="caption">{account.paywall.terms}</Text>
      </SignPanel>
    );
  }
  if (!price || isFetching) return <LoadingState label={account.paywall.loadingPrice} />;
  return (
    <CautionNotice
      title={account.paywall.priceFailed}
      message={describeFailure(price.error, localization)}
      actions={[{ label: common.retry, onPress: refetch }]}
    />
  );
}
