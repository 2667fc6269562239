import { useQuery } from '@tanstack/react-query';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

export function useMonthlyPrice() {
  const { country } = useLocalization();
  const { fetchMonthlyPrice } = useServices().entitlement;
  // Not kept after the paywall closes: the driver must never pay on an outdated price.
  return useQuery({ queryKey: ['monthlyPrice', country], queryFn: fetchMonthlyPrice, gcTime: 0 });
}
