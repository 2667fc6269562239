import { useMutation } from '@tanstack/react-query';
import type { Result } from '../../domain/result';
import type { BackupFailure } from '../../services/backup/sync-context';
import { showErrorToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { describeFailure } from './descriptions';

interface Handlers<Input, Value> {
  onSuccess?(value: Value, input: Input): void;
  /** Receives the reason in the driver's language. Defaults to a toast. */
  onFailure?(message: string): void;
}

/** Runs a service call that needs the server. Such a call rejects only when the phone's own storage fails. */
export function useServerAction<Value, Input = void>(
  action: (input: Input) => Promise<Result<Value, BackupFailure>>,
  { onSuccess, onFailure = showErrorToast }: Handlers<Input, Value> = {},
) {
  const localization = useLocalization();
  const reportFailure = (failure: BackupFailure) => onFailure(describeFailure(failure, localization));

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onSuccess(result, input) {
      if (result.ok) onSuccess?.(result.value, input);
      else if (result.error !== 'sessionEnded') reportFailure(result.error);
    },
    onError: () => reportFailure('storageFailed'),
  });
  return { runAction: mutate, isBusy: isPending };
}
