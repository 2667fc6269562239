import type { Centavos } from '../../domain/money';
import { ScreenBody } from '../../ui/screen-body';
import type { ScreenProps, StackParamList } from '../navigation/routes';
import { useStepLabel } from '../onboarding/onboarding-step';
import { DiscardGuard } from '../shared/discard-guard';
import { joinDetails } from '../shared/join-details';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite, useWriteAndGoBack } from '../shared/use-write';
import { CurrentPricePanel } from './current-price-panel';
import { ManualPriceForm } from './manual-price-form';
import { SourceCredit } from './source-credit';
import { StationFinder } from './station-finder';

export function FuelPriceScreen({ route }: ScreenProps<'FuelPrice'>) {
  const { fuelType, isOnboardingStep = false } = route.params;
  const { messages, country } = useLocalization();
  const stepLabel = useStepLabel('fuelPrice');
  const fuelName = messages.common.fuelTypes[country][fuelType];

  return (
    <RouteFrame title={messages.fuel.title} subtitle={joinDetails([isOnboardingStep && stepLabel, fuelName])}>
      <FuelPriceChooser fuelType={fuelType} isOnboardingStep={isOnboardingStep} />
    </RouteFrame>
  );
}

function FuelPriceChooser({ fuelType, isOnboardingStep }: StackParamList['FuelPrice']) {
  const { messages, parsers, formatMoney } = useLocalization();
  const { settings } = useServices();
  const runWrite = useWrite();
  const writeAndGoBack = useWriteAndGoBack();
  const currentPrice = useServiceData((services) => services.settings.findFuelPrice(fuelType), [fuelType]);
  const form = useParsedForm({ price: parsers.fuelPrice }, { price: '' });

  function savePrice(price: Centavos, write: () => void): void {
    const message = messages.fuel.saved(formatMoney(price));
    // The first price ends onboarding, and Today then replaces this stack.
    if (isOnboardingStep) runWrite(write, message);
    else writeAndGoBack(write, message);
  }

  const saveManualPrice = form.handleSubmit(({ price }) =>
    savePrice(price, () => settings.saveManualFuelPrice(fuelType, price)),
  );

  return (
    <ScreenBody footer={<ManualPriceForm fuelType={fuelType} form={form} onSubmit={saveManualPrice} />}>
      {currentPrice && <CurrentPricePanel price={currentPrice} />}
      <StationFinder
        fuelType={fuelType}
        currentPrice={currentPrice}
        onChoosePrice={(price, write) => form.runUnguarded(() => savePrice(price, write))}
        onTypePrice={() => form.setFocus('price')}
      />
      <SourceCredit />
      <DiscardGuard form={form} />
    </ScreenBody>
  );
}
