import { useController } from 'react-hook-form';
import type { FuelType } from '../../domain/vehicle';
import type { Services } from '../../services/services';
import { SwitchRow } from '../../ui/switch-row';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import type { ExpenseForm } from './use-expense-form';

export function FuelFields({ form }: { form: ExpenseForm }) {
  const { books, common } = useLocalization().messages;
  const unit = common.fuelUnits[useServiceData(getCurrentFuelType, [])];
  const { field: receiptUse } = useController({ control: form.control, name: 'receiptUse' });

  return (
    <>
      <SwitchRow
        title={books.expense.isDayFuel}
        subtitle={books.expense.receiptUses[receiptUse.value]}
        value={receiptUse.value === 'chargeDay'}
        onChange={(isDayFuel) => receiptUse.onChange(isDayFuel ? 'chargeDay' : 'recordOnly')}
      />
      <FormField
        control={form.control}
        name="litres"
        label={books.expense.optional(unit.plural)}
        inputMode="decimal"
        suffix={unit.symbol}
      />
    </>
  );
}

function getCurrentFuelType({ settings }: Services): FuelType {
  return settings.findVehicle(settings.getPreferences().vehicleType)?.fuelType ?? 'regular';
}
