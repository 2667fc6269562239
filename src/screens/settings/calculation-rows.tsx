import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Percent from 'lucide-react-native/icons/percent';
import { ListRow } from '../../ui/list-row';
import { joinDetails } from '../shared/join-details';
import { useLocalization } from '../shared/use-localization';
import { usePreferences } from './use-preferences';

export function ThresholdsRow() {
  const navigation = useNavigation();
  const { messages, formatMoney } = useLocalization();
  const labels = messages.settings.thresholds;
  const { minNetPerHour, minNetPerKm, minNet } = usePreferences().preferences.thresholds;
  const summary = joinDetails([
    minNetPerHour > 0 && messages.bubble.perHour(formatMoney(minNetPerHour)),
    minNetPerKm > 0 && messages.bubble.perKm(formatMoney(minNetPerKm)),
    minNet > 0 && labels.perTrip(formatMoney(minNet)),
  ]);
  return (
    <ListRow
      icon={Gauge}
      title={labels.title}
      subtitle={summary || labels.none}
      onPress={() => navigation.navigate('Thresholds')}
    />
  );
}

export function DrivingCostsRow() {
  const navigation = useNavigation();
  const { messages, formatMoney, formatNumber } = useLocalization();
  const labels = messages.settings.drivingCosts;
  const { fixedCost, withheldPercent } = usePreferences().preferences;
  const summary = joinDetails([
    fixedCost > 0 && labels.perDay(formatMoney(fixedCost)),
    withheldPercent > 0 && labels.withheld(formatNumber(withheldPercent)),
  ]);
  return (
    <ListRow
      icon={Percent}
      title={labels.title}
      subtitle={summary || labels.none}
      onPress={() => navigation.navigate('DrivingCosts')}
    />
  );
}
