import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { AccountRows } from '../account/account-rows';
import { DeleteDataRow } from '../account/delete-data-row';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { AlertRows } from './alert-rows';
import { DrivingCostsRow, ThresholdsRow } from './calculation-rows';
import { CountryChoice } from './country-choice';
import { ExportRow } from './export-row';
import { LanguageChoice } from './language-choice';
import { VehicleRows } from './vehicle-rows';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { account, common, settings } = useLocalization().messages;
  return (
    <Screen title={common.tabs.settings}>
      <Section title={settings.sections.vehicles}>
        <VehicleRows />
      </Section>
      <Section title={settings.sections.calculation}>
        <ThresholdsRow />
        <DrivingCostsRow />
      </Section>
      <Section title={settings.sections.alerts}>
        <AlertRows />
      </Section>
      <Section title={account.title}>
        <AccountRows />
      </Section>
      <Section title={settings.language}>
        <LanguageChoice />
      </Section>
      <Section title={settings.country.title}>
        <CountryChoice />
      </Section>
      <Section title={settings.sections.data}>
        <ListRow icon={ShieldCheck} title={settings.privacy} onPress={() => navigation.navigate('Privacy')} />
        <ExportRow />
        <DeleteDataRow />
      </Section>
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}
