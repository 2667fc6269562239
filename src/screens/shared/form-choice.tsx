import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { SingleChoice, type SingleChoiceProps } from '../../ui/single-choice';

interface FormChoiceProps<Inputs extends FieldValues, Name extends FieldPath<Inputs>, Values>
  extends Omit<SingleChoiceProps<Inputs[Name]>, 'value' | 'onChange'> {
  control: Control<Inputs, unknown, Values>;
  name: Name;
}

export function FormChoice<Inputs extends FieldValues, Name extends FieldPath<Inputs>, Values>(
  props: FormChoiceProps<Inputs, Name, Values>,
) {
  const { control, name, ...choiceProps } = props;
  const { field } = useController({ control, name });
  return <SingleChoice {...choiceProps} value={field.value} onChange={field.onChange} />;
}
