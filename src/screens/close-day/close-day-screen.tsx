import { StackActions, useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../../domain/local-date';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { OfferNotices } from '../today/offer-notices';
import { ActualsFields } from './actuals-fields';
import { useActualsForm } from './use-actuals-form';

export function CloseDayScreen({ route }: ScreenProps<'CloseDay'>) {
  const { date } = route.params;
  const { messages, formatDateTitle } = useLocalization();
  return (
    <RouteFrame title={messages.common.closeDay} subtitle={formatDateTitle(date, 'long')}>
      <CloseDayForm date={date} />
    </RouteFrame>
  );
}

function CloseDayForm({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const { messages } = useLocalization();
  const labels = messages.books.closeDay;
  const { session } = useServices();
  const runWrite = useWrite();
  const form = useActualsForm(date);

  const closeDay = form.handleSubmit((actuals) => {
    if (runWrite(() => session.closeDay(date, actuals)))
      navigation.dispatch(StackActions.popTo('Day', { date }));
  });

  return (
    <ScreenBody footer={<Button label={messages.common.closeDay} onPress={closeDay} />}>
      <OfferNotices />
      <Text tone="secondary">{labels.introduction}</Text>
      <ActualsFields date={date} form={form} />
      <DiscardGuard form={form} />
    </ScreenBody>
  );
}
