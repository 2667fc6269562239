import type { InputParsers } from '../../domain/input/parsers';
import type { FuelType } from '../../domain/vehicle';
import { Button } from '../../ui/button';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import type { ParsedForm } from '../shared/use-parsed-form';

interface ManualPriceFormProps {
  fuelType: FuelType;
  form: ParsedForm<{ price: InputParsers['fuelPrice'] }>;
  onSubmit(): void;
}

/** The button appears with the first digit, so that until then the station list has its room. */
export function ManualPriceForm({ fuelType, form, onSubmit }: ManualPriceFormProps) {
  const { common, fuel } = useLocalization().messages;
  return (
    <>
      <FormField
        control={form.control}
        name="price"
        label={fuel.manualPrice(common.fuelUnits[fuelType].singular)}
        inputMode="decimal"
        prefix="$"
        onSubmitEditing={onSubmit}
      />
      {form.isDirty && <Button label={common.save} onPress={onSubmit} />}
    </>
  );
}
