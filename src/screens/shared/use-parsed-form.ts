import { useRef } from 'react';
import { type DefaultValues, type FieldErrors, type Resolver, useForm } from 'react-hook-form';
import { describeInputError } from '../../i18n/describe-input-error';
import type { Localization } from '../../i18n/localization';
import { type FieldInputs, type FieldParsers, type ParsedValues, parseFields } from './parse-fields';
import { useLocalization } from './use-localization';

/** A form that holds what was typed, and submits what `parsers` make of it. */
export function useParsedForm<Parsers extends FieldParsers>(
  parsers: Parsers,
  initialInputs: NoInfer<FieldInputs<Parsers>>,
) {
  const localization = useLocalization();
  const form = useForm({
    defaultValues: initialInputs as DefaultValues<FieldInputs<Parsers>>,
    resolver: createResolver(parsers, localization),
  });
  const isGuardSuspended = useRef(false);

  /** Runs `action`, during which `DiscardGuard` lets the screen be left without a question. */
  async function runUnguarded(action: () => unknown): Promise<void> {
    isGuardSuspended.current = true;
    try {
      await action();
    } finally {
      isGuardSuspended.current = false;
    }
  }

  return {
    control: form.control,
    setValue: form.setValue,
    setError: form.setError,
    setFocus: form.setFocus,
    /** The fields that are valid as typed so far. */
    values: parseFields(parsers, form.watch()).values,
    isDirty: form.formState.isDirty,
    isGuardSuspended: () => isGuardSuspended.current,
    runUnguarded,
    /** Returns an event handler that shows the fields' errors, or else calls `onValid` unguarded. */
    handleSubmit: (onValid: (values: ParsedValues<Parsers>) => unknown) => () =>
      form.handleSubmit((values) => runUnguarded(() => onValid(values)))(),
  };
}

export type ParsedForm<Parsers extends FieldParsers> = ReturnType<typeof useParsedForm<Parsers>>;

function createResolver<Parsers extends FieldParsers>(
  parsers: Parsers,
  localization: Localization,
): Resolver<FieldInputs<Parsers>, unknown, ParsedValues<Parsers>> {
  return (inputs) => {
    const { values, errors } = parseFields(parsers, inputs);
    if (errors.length === 0) return { values: values as ParsedValues<Parsers>, errors: {} };
    const entries = errors.map(({ name, error }) => [
      name,
      { type: error.code, message: describeInputError(error, localization) },
    ]);
    return { values: {}, errors: Object.fromEntries(entries) as FieldErrors<FieldInputs<Parsers>> };
  };
}
