import Banknote from 'lucide-react-native/icons/banknote';
import Fuel from 'lucide-react-native/icons/fuel';
import { useState } from 'react';
import { COUNTRIES, COUNTRY_CODES } from '../../domain/countries';
import { Explanation } from '../../ui/explanation';
import { SingleChoice } from '../../ui/single-choice';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { OnboardingStep } from './onboarding-step';

export function CountryStep({ navigation }: ScreenProps<'OnboardingCountry'>) {
  const { messages, country: suggestedCountry } = useLocalization();
  const text = messages.onboarding.country;
  const { settings } = useServices();
  const runWrite = useWrite();
  const [country, setCountry] = useState(suggestedCountry);

  function saveCountry(): void {
    if (runWrite(() => settings.saveCountry(country))) navigation.navigate('OnboardingVehicle');
  }

  return (
    <OnboardingStep name="country" onContinue={saveCountry}>
      <SingleChoice
        label={text.question}
        options={COUNTRY_CODES.map((value) => ({ value, label: messages.common.countries[value] }))}
        value={country}
        onChange={setCountry}
      />
      <Explanation icon={Banknote} title={text.currencies[country]} message={text.currencyUse} />
      <Explanation
        icon={Fuel}
        title={text.fuelPrices}
        message={text.fuelSource(COUNTRIES[country].fuelFeed.publisher)}
      />
      <Text variant="caption" tone="secondary">
        {text.lockWarning}
      </Text>
    </OnboardingStep>
  );
}
