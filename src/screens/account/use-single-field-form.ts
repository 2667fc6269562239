import { type } from 'arktype';
import { type ResolverResult, useForm } from 'react-hook-form';

/** A form whose one field, `text`, is checked by the same schema that the server applies. */
export function useSingleFieldForm(
  parseText: (text: string) => string | type.errors,
  initialText: string,
  invalidMessage: string,
) {
  const form = useForm<{ text: string }>({
    defaultValues: { text: initialText },
    resolver(inputs): ResolverResult<{ text: string }> {
      const text = parseText(inputs.text);
      return text instanceof type.errors
        ? { values: {}, errors: { text: { type: 'validate', message: invalidMessage } } }
        : { values: { text }, errors: {} };
    },
  });

  return {
    fieldProps: { control: form.control, name: 'text' as const },
    handleSubmit: (onValid: (text: string) => void) => () => form.handleSubmit(({ text }) => onValid(text))(),
    showError: (message: string) => form.setError('text', { message }),
    resetField: () => form.reset(),
  };
}
