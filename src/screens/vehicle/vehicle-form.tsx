import { COUNTRIES } from '../../domain/countries';
import { succeed } from '../../domain/result';
import type { FuelType, VehicleType } from '../../domain/vehicle';
import { DiscardGuard } from '../shared/discard-guard';
import { FormChoice } from '../shared/form-choice';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServiceData } from '../shared/use-service-data';

export function useVehicleForm(type: VehicleType) {
  const { country, parsers, formatFieldValue } = useLocalization();
  const vehicle = useServiceData(({ settings }) => settings.findVehicle(type), [type]);
  const form = useParsedForm(
    { kmPerLitre: parsers.kmPerLitre, fuelType: succeed<FuelType> },
    {
      kmPerLitre: vehicle ? formatFieldValue(vehicle.kmPerLitre) : '',
      // After a change of country, the stored fuel may not be sold there.
      fuelType: COUNTRIES[country].fuelTypes.find((value) => value === vehicle?.fuelType) ?? 'regular',
    },
  );
  // The onboarding step stays mounted after it saves.
  const { kmPerLitre, fuelType } = form.values;
  const isSaved = vehicle?.kmPerLitre === kmPerLitre && vehicle?.fuelType === fuelType;
  return { ...form, isDirty: form.isDirty && !isSaved };
}

interface VehicleFieldsProps {
  form: ReturnType<typeof useVehicleForm>;
  type: VehicleType;
  onSubmit(): void;
}

export function VehicleFields({ form, type, onSubmit }: VehicleFieldsProps) {
  const { country, messages } = useLocalization();
  const { common } = messages;
  const text = messages.onboarding.vehicle;
  const { fuelTypes } = COUNTRIES[country];
  const unit = common.fuelUnits[form.values.fuelType ?? 'regular'];

  return (
    <>
      <FormChoice
        control={form.control}
        name="fuelType"
        label={text.fuelType}
        options={fuelTypes.map((value) => ({ value, label: common.fuelTypes[country][value] }))}
        columnCount={fuelTypes.length > 3 ? 2 : 3}
      />
      <FormField
        control={form.control}
        name="kmPerLitre"
        label={text.consumption(unit.singular)}
        inputMode="decimal"
        suffix={`km/${unit.symbol}`}
        hint={text.consumptionHints[type]}
        onSubmitEditing={onSubmit}
      />
      <DiscardGuard form={form} />
    </>
  );
}
