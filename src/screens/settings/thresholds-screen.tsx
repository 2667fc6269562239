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

export function ThresholdsScreen() {
  const { title } = useLocalization().messages.settings.thresholds;
  return (
    <RouteFrame title={title}>
      <ThresholdsForm />
    </RouteFrame>
  );
}

function ThresholdsForm() {
  const { messages, parsers, formatMoneyField } = useLocalization();
  const labels = messages.settings.thresholds;
  const { settings } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const { minNetPerHour, minNetPerKm, minNet } = settings.getPreferences().thresholds;
  const parseMinimum = allowBlank(parsers.amountOrZero, ZERO_CENTAVOS);
  const form = useParsedForm(
    { minNetPerHour: parseMinimum, minNetPerKm: parseMinimum, minNet: parseMinimum },
    {
      minNetPerHour: formatMoneyField(minNetPerHour || null),
      minNetPerKm: formatMoneyField(minNetPerKm || null),
      minNet: formatMoneyField(minNet || null),
    },
  );

  const saveThresholds = form.handleSubmit((thresholds) =>
    writeAndGoBack(() => settings.savePreferences({ thresholds }), labels.saved),
  );

  const fieldProps = { control: form.control, inputMode: 'decimal', prefix: '$' } as const;
  return (
    <ScreenBody footer={<Button label={messages.common.save} onPress={saveThresholds} />}>
      <Text tone="secondary">{labels.introduction}</Text>
      <FormField
        {...fieldProps}
        name="minNetPerHour"
        label={labels.minNetPerHour}
        hint={labels.minNetPerHourHint}
      />
      <FormField {...fieldProps} name="minNetPerKm" label={labels.minNetPerKm} />
      <FormField {...fieldProps} name="minNet" label={labels.minNet} />
      <DiscardGuard form={form} />
    </ScreenBody>
  );
}
