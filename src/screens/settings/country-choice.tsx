import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { COUNTRY_CODES, type CountryCode } from '../../domain/countries';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ListRow } from '../../ui/list-row';
import { SingleChoice } from '../../ui/single-choice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

export function CountryChoice() {
  const { messages, country } = useLocalization();
  const { countries, cancel } = messages.common;
  const labels = messages.settings.country;
  const { settings } = useServices();
  const runWrite = useWrite();
  const isLocked = useServiceData(settings.isCountryLocked, []);
  const [selectedCountry, setSelectedCountry] = useState<CountryCode | null>(null);

  function saveCountry(newCountry: CountryCode): void {
    setSelectedCountry(null);
    runWrite(() => settings.saveCountry(newCountry));
  }

  if (isLocked) return <ListRow icon={Lock} title={countries[country]} subtitle={labels.locked} />;
  return (
    <>
      <SingleChoice
        isLabelHidden
        label={labels.title}
        options={COUNTRY_CODES.map((value) => ({ value, label: countries[value] }))}
        value={country}
        onChange={setSelectedCountry}
      />
      {selectedCountry && selectedCountry !== country && (
        <ConfirmDialog
          title={labels.confirmTitle(countries[selectedCountry])}
          message={labels.confirmMessage}
          confirmLabel={labels.confirm}
          cancelLabel={cancel}
          onConfirm={() => saveCountry(selectedCountry)}
          onCancel={() => setSelectedCountry(null)}
        />
      )}
    </>
  );
}
