import { allowBlank } from '../../domain/input/parsers';
import { ZERO_CENTAVOS } from '../../domain/money';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';

export function DrivingCostsScreen() {
  const { title } = useLocalization().messages.settings.drivingCosts;
  return (
    <RouteFrame title={title}>
      <DrivingCostsForm />
    </RouteFrame>
  );
}

function DrivingCostsForm() {
  const { messages, parsers, formatFieldValue, formatMoneyField } = useLocalization();
  const labels = messages.settings.drivingCosts;
  const { plans, settings } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const { fixedCost, withheldPercent } = settings.getPreferences();
  const fieldParsers = {
    fixedCost: allowBlank(parsers.amountOrZero, ZERO_CENTAVOS),
    withheldPercent: allowBlank(parsers.withheldPercent, 0),
  };
  const form = useParsedForm(fieldParsers, {
    fixedCost: formatMoneyField(fixedCost || null),
    withheldPercent: withheldPercent > 0 ? formatFieldValue(withheldPercent) : '',
  });

  const saveCosts = form.handleSubmit((costs) =>
    writeAndGoBack(() => plans.saveDrivingCosts(costs), labels.saved),
  );

  const fieldProps = { control: form.control, inputMode: 'decimal' } as const;
  return (
    <ScreenBody footer={<Button label={messages.common.save} onPress={saveCosts} />}>
      <Text tone="secondary">{labels.introduction}</Text>
      <FormField
        {...fieldProps}
        name="fixedCost"
        label={labels.fixedCost}
        hint={labels.fixedCostHint}
        prefix="$"
      />
      <FormField
        {...fieldProps}
        name="withheldPercent"
        label={labels.withheldPercent}
        hint={labels.withheldPercentHint}
        suffix="%"
      />
      <DiscardGuard form={form} />
    </ScreenBody>
  );
}
