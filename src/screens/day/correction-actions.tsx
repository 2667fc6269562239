import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Receipt from 'lucide-react-native/icons/receipt';
import Route from 'lucide-react-native/icons/route';
import type { Day } from '../../domain/day';
import { ActionTile } from '../../ui/action-tile';
import { Columns } from '../../ui/columns';
import { useLocalization } from '../shared/use-localization';

/** A trip needs a plan, so a day without one offers to add the plan first. */
export function CorrectionActions({ day: { date, plan } }: { day: Day }) {
  const { navigate } = useNavigation();
  const { books, common } = useLocalization().messages;
  return (
    <Columns>
      <ActionTile icon={Receipt} label={common.addExpense} onPress={() => navigate('Expense', { date })} />
      {plan ? (
        <ActionTile icon={Route} label={common.addTrip} onPress={() => navigate('AddTrip', { date })} />
      ) : (
        <ActionTile icon={Route} label={books.day.addPlan} onPress={() => navigate('PlanDay', { date })} />
      )}
      {plan && plan.closedAt !== null && (
        <ActionTile icon={Flag} label={books.closeDay.edit} onPress={() => navigate('CloseDay', { date })} />
      )}
    </Columns>
  );
}
