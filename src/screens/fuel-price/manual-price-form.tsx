import type { InputParsers } from '../../domain/input/parsers';
import type { FuelType } from '../../domain/vehicle';
import { Button } from '../../ui/button';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import type { ParsedForm } from '../shared/use-parsed-form';
import { useServiceData } from '../shared/use-service-data';

interface ManualPriceFormProps {
  fuelType: FuelType;
  form: ParsedForm<{ price: InputParsers['fuelPrice'] }>;
  onSubmit(): void;
}

/** Below a station list, which needs the room, the button appears only with the first digit. */
export function ManualPriceForm({ fuelType, form, onSubmit }: ManualPriceFormProps) {
  const { common, fuel } = useLocalization().messages;
  const hasArea = useServiceData(({ stations }) => stations.findArea() !== null, []);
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
      {(form.isDirty || !hasArea) && <Button label={common.save} onPress={onSubmit} />}
    </>
  );
}
