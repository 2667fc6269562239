import { StackActions, useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import { Button } from '../../ui/button';
import { CautionNotice } from '../../ui/caution-notice';
import { Explanation } from '../../ui/explanation';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

export function OverlayUnsupported() {
  const { common, session: text } = useLocalization().messages;
  const navigation = useNavigation();
  const { days } = useServices();
  const openAddTrip = () =>
    navigation.dispatch(StackActions.replace('AddTrip', { date: days.getCurrentDate() }));

  return (
    <Screen title={text.start} footer={<Button label={common.addTrip} onPress={openAddTrip} />}>
      <CautionNotice {...text.overlay.unsupported} />
      <Explanation icon={Calculator} {...text.overlay.alternative} />
    </Screen>
  );
}
