import { allowBlank } from '../../domain/input/parsers';
import { ZERO_CENTAVOS } from '../../domain/money';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { usePreferences } from './use-preferences';

export function ThresholdsScreen({ navigation }: ScreenProps<'Thresholds'>) {
  const { messages, parsers, formatMoneyField } = useLocalization();
  const labels = messages.settings.thresholds;
  const { preferences, savePreferences } = usePreferences();
  const { minNetPerHour, minNetPerKm, minNet } = preferences.thresholds;
  const parseMinimum = allowBlank(parsers.amountOrZero, ZERO_CENTAVOS);
  const form = useParsedForm(
    { minNetPerHour: parseMinimum, minNetPerKm: parseMinimum, minNet: parseMinimum },
    {
      minNetPerHour: formatMoneyField(minNetPerHour || null),
      minNetPerKm: formatMoneyField(minNetPerKm || null),
      minNet: formatMoneyField(minNet || null),
    },
  );

  const saveThresholds = form.handleSubmit((thresholds) => {
    if (savePreferences({ thresholds }, labels.saved)) navigation.goBack();
  });

  const fieldProps = { control: form.control, inputMode: 'decimal', prefix: '$', placeholder: '0' } as const;
  return (
    <Screen title={labels.title} footer={<Button label={messages.common.save} onPress={saveThresholds} />}>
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
    </Screen>
  );
}
