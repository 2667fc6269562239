import type { Centavos } from '../../domain/money';
import type { ScreenProps } from '../navigation/routes';
import { useStepLabel } from '../onboarding/onboarding-step';
import { DiscardGuard } from '../shared/discard-guard';
import { joinDetails } from '../shared/join-details';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { CurrentPricePanel } from './current-price-panel';
import { ManualPriceForm } from './manual-price-form';
import { SourceCredit } from './source-credit';
import { StationFinder } from './station-finder';

export function FuelPriceScreen({ navigation, route }: ScreenProps<'FuelPrice'>) {
  const { fuelType } = route.params;
  const { messages, country, parsers, formatMoney } = useLocalization();
  const { settings } = useServices();
  const runWrite = useWrite();
  const currentPrice = useServiceData((services) => services.settings.findFuelPrice(fuelType), [fuelType]);
  const form = useParsedForm({ price: parsers.fuelPrice }, { price: '' });
  const stepLabel = useStepLabel('fuelPrice');
  const fuelName = messages.common.fuelTypes[country][fuelType];

  function savePrice(price: Centavos, write: () => void): void {
    if (runWrite(write, messages.fuel.saved(formatMoney(price)))) navigation.goBack();
  }

  const saveManualPrice = form.handleSubmit(({ price }) =>
    savePrice(price, () => settings.saveManualFuelPrice(fuelType, price)),
  );

  return (
    <Screen
      title={messages.fuel.title}
      subtitle={joinDetails([!settings.isOnboarded() && stepLabel, fuelName])}
      footer={<ManualPriceForm fuelType={fuelType} form={form} onSubmit={saveManualPrice} />}
    >
      {currentPrice && <CurrentPricePanel price={currentPrice} />}
      <StationFinder
        fuelType={fuelType}
        currentPrice={currentPrice}
        onChoosePrice={(price, write) => form.runUnguarded(() => savePrice(price, write))}
        onTypePrice={() => form.setFocus('price')}
      />
      <SourceCredit />
      <DiscardGuard form={form} />
    </Screen>
  );
}
