import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptimisticChoice } from '../../ui/optimistic-choice';
import { PAGE_MARGIN, spacing } from '../../ui/tokens';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { PeriodDays } from './period-days';
import { RecentDays } from './recent-days';

const VIEWS = ['days', 'week', 'month'] as const;
type ViewName = (typeof VIEWS)[number];

export function HistoryScreen() {
  const { common, history } = useLocalization().messages;
  const [view, setView] = useState<ViewName>('days');

  return (
    <Screen hasOwnScroll title={common.tabs.history}>
      <View style={styles.viewChoice}>
        <OptimisticChoice
          isLabelHidden
          label={history.view}
          options={VIEWS.map((value) => ({ value, label: history.views[value] }))}
          value={view}
          onChange={setView}
        />
      </View>
      <HistoryView view={view} />
    </Screen>
  );
}

function HistoryView({ view }: { view: ViewName }) {
  const latestDate = useServiceData(({ expenses }) => expenses.getLatestDate(), []);
  if (view === 'days') return <RecentDays latestDate={latestDate} />;
  return <PeriodDays key={view} kind={view} latestDate={latestDate} />;
}

const styles = StyleSheet.create({
  viewChoice: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
