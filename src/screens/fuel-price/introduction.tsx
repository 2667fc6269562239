import Fuel from 'lucide-react-native/icons/fuel';
import { Icon } from '../../ui/icon';
import { SignPanel } from '../../ui/sign-panel';
import { Text } from '../../ui/text';
import { sizes } from '../../ui/tokens';
import { useLocalization } from '../shared/use-localization';

/** Stands on the screen's sign, unless a saved price already does. */
export function Introduction({ hasPrice }: { hasPrice: boolean }) {
  const { messages, country } = useLocalization();
  const explanation = <Text>{messages.fuel.introduction[country]}</Text>;
  if (hasPrice) return explanation;
  return (
    <SignPanel>
      <Icon icon={Fuel} size={sizes.plate} />
      <Text variant="title">{messages.fuel.question}</Text>
      {explanation}
    </SignPanel>
  );
}
