import type { FuelPrice } from '../../domain/fuel';
import { toLocalDate } from '../../domain/local-date';
import { joinDetails } from '../shared/join-details';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

/** Where a saved price came from and when, with the text of its badge if it is stale. */
export function usePriceSource(price: FuelPrice | null): { description: string; badge?: string } {
  const { messages, formatDate } = useLocalization();
  const { stations } = useServices();
  const { fuel } = messages;
  if (!price) return { description: fuel.noPrice };

  const source =
    price.source === 'manual' ? fuel.manualSource : (price.stationName ?? fuel.list.typicalPrice);
  return {
    description: joinDetails([source, formatDate(price.priceDate ?? toLocalDate(price.fetchedAt), 'short')]),
    badge: stations.isPriceStale(price) ? fuel.stale : undefined,
  };
}
