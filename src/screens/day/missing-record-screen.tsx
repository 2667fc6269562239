import { ErrorState } from '../../ui/error-state';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';

/** Replaces the screen of a record that Undo or a restored backup has removed. */
export function MissingRecordScreen({ title }: { title: string }) {
  const { books } = useLocalization().messages;
  return (
    <Screen title={title}>
      <ErrorState {...books.missing} />
    </Screen>
  );
}
