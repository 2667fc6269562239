import { memo } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../ui/text-field';

// A submit notifies each field twice, although its props stay the same.
const MemoizedTextField = memo(TextField);

interface FormFieldProps<Inputs extends FieldValues, Values>
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'> {
  control: Control<Inputs, unknown, Values>;
  name: FieldPath<Inputs>;
}

export function FormField<Inputs extends FieldValues, Values>(props: FormFieldProps<Inputs, Values>) {
  const { control, name, ...textFieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <MemoizedTextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
