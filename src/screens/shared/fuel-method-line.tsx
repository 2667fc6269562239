import type { Day } from '../../domain/day';
import { Text } from '../../ui/text';
import { useLocalization } from './use-localization';

/** Says how much fuel the day was charged, and by which method. */
export function FuelMethodLine({ day }: { day: Day }) {
  const { messages, formatMoney } = useLocalization();
  return (
    <Text variant="caption" tone="secondary">
      {messages.common.fuelMethods[day.fuelMethod](formatMoney(day.totals.costs.fuel))}
    </Text>
  );
}
