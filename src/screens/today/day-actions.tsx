import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Receipt from 'lucide-react-native/icons/receipt';
import Route from 'lucide-react-native/icons/route';
import type { LocalDate } from '../../domain/local-date';
import { ActionTile } from '../../ui/action-tile';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { useLocalization } from '../shared/use-localization';

/** An expense can be added to any day; the other actions need an open plan. */
export function DayActions({ date, isOpen }: { date: LocalDate; isOpen: boolean }) {
  const { navigate } = useNavigation();
  const { common } = useLocalization().messages;
  const expenseAction = {
    icon: Receipt,
    label: common.addExpense,
    onPress: () => navigate('Expense', { date }),
  };

  if (!isOpen) return <Button {...expenseAction} variant="secondary" />;
  return (
    <Columns>
      <ActionTile {...expenseAction} />
      <ActionTile icon={Route} label={common.addTrip} onPress={() => navigate('AddTrip', { date })} />
      <ActionTile icon={Flag} label={common.closeDay} onPress={() => navigate('CloseDay', { date })} />
    </Columns>
  );
}
