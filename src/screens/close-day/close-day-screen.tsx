import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { OfferNotices } from '../today/offer-notices';
import { ActualsFields } from './actuals-fields';
import { useActualsForm } from './use-actuals-form';

export function CloseDayScreen({ navigation, route }: ScreenProps<'CloseDay'>) {
  const { date } = route.params;
  const { messages, formatDateTitle } = useLocalization();
  const labels = messages.books.closeDay;
  const { session } = useServices();
  const runWrite = useWrite();
  const form = useActualsForm(date);

  const closeDay = form.handleSubmit((actuals) => {
    if (runWrite(() => session.closeDay(date, actuals))) navigation.popTo('Day', { date });
  });

  return (
    <Screen
      title={messages.common.closeDay}
      subtitle={formatDateTitle(date, 'long')}
      footer={<Button label={messages.common.closeDay} onPress={closeDay} />}
    >
      <OfferNotices />
      <Text tone="secondary">{labels.introduction}</Text>
      <ActualsFields date={date} form={form} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
