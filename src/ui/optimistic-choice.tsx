import { SingleChoice, type SingleChoiceProps } from './single-choice';
import { useOptimisticValue } from './use-optimistic-value';

/** A `SingleChoice` for a value that is stored, or that redraws much of the screen. */
export function OptimisticChoice<Value extends string>({
  value,
  onChange,
  ...props
}: SingleChoiceProps<Value>) {
  const [shownValue, changeValue] = useOptimisticValue(value, onChange);
  return <SingleChoice {...props} value={shownValue} onChange={changeValue} />;
}
