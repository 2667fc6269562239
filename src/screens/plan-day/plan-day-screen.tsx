import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../../domain/local-date';
import { succeed } from '../../domain/result';
import type { VehicleType } from '../../domain/vehicle';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { FormChoice } from '../shared/form-choice';
import { FormField } from '../shared/form-field';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';
import { useVehicleOptions } from '../vehicle/use-vehicle-options';
import { RequiredRateSign } from './required-rate-sign';

export function PlanDayScreen({ route }: ScreenProps<'PlanDay'>) {
  const { date } = route.params;
  const { messages, formatDateTitle } = useLocalization();
  return (
    <RouteFrame title={messages.today.plan.title} subtitle={formatDateTitle(date, 'long')}>
      <PlanForm date={date} />
    </RouteFrame>
  );
}

function PlanForm({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const { messages } = useLocalization();
  const text = messages.today.plan;
  const { plans } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const vehicleOptions = useVehicleOptions();
  const form = usePlanForm(date);
  const { goalNet, plannedHours, vehicleType = 'car' } = form.values;
  const fuelRate = useServiceData(({ settings }) => settings.findFuelRate(vehicleType), [vehicleType]);

  const savePlan = form.handleSubmit((values) => writeAndGoBack(() => plans.savePlan({ date, ...values })));
  const openVehicle = () => navigation.navigate('Vehicle', { type: vehicleType });
  const mainAction = fuelRate
    ? { label: text.save, onPress: savePlan }
    : { label: text.setUpVehicle[vehicleType], onPress: openVehicle };

  return (
    <ScreenBody footer={<Button {...mainAction} />}>
      <RequiredRateSign date={date} goalNet={goalNet} plannedHours={plannedHours} />
      <Columns>
        <FormField
          control={form.control}
          name="goalNet"
          label={text.goal}
          inputMode="decimal"
          prefix="$"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('plannedHours')}
        />
        <FormField
          control={form.control}
          name="plannedHours"
          label={text.hours}
          inputMode="decimal"
          suffix="h"
        />
      </Columns>
      <Text variant="caption" tone="secondary">
        {text.goalHint}
      </Text>
      <FormChoice control={form.control} name="vehicleType" label={text.vehicle} options={vehicleOptions} />
      <DiscardGuard form={form} />
    </ScreenBody>
  );
}

/** Starts from the plan for `date`, or else from the latest plan. */
function usePlanForm(date: LocalDate) {
  const { parsers, formatFieldValue, formatMoneyField } = useLocalization();
  const plan = useServiceData(({ plans }) => plans.findPlan(date) ?? plans.findLatestPlan(), [date]);
  const preferences = useServiceData(({ settings }) => settings.getPreferences(), []);
  return useParsedForm(
    { goalNet: parsers.goal, plannedHours: parsers.plannedHours, vehicleType: succeed<VehicleType> },
    {
      goalNet: formatMoneyField(plan?.goalNet ?? null),
      plannedHours: plan ? formatFieldValue(plan.plannedHours) : '',
      vehicleType: (plan ?? preferences).vehicleType,
    },
  );
}
