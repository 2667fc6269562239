import { startTransition, useCallback, useOptimistic } from 'react';

/**
 * Lets a control show a new value at once, ahead of the renders that `onChange` causes.
 * After those it shows `value` again, so a change that failed does not look saved.
 */
export function useOptimisticValue<Value, NewValue extends Value>(
  value: Value,
  onChange: (newValue: NewValue) => void,
) {
  const [shownValue, setShownValue] = useOptimistic(value);
  const changeValue = useCallback(
    (newValue: NewValue) =>
      startTransition(() => {
        setShownValue(newValue);
        onChange(newValue);
      }),
    [onChange, setShownValue],
  );
  return [shownValue, changeValue] as const;
}
