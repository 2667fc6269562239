import type { InputError } from '../../domain/input/input-error';
import type { Result } from '../../domain/result';

/** One parser for each field of a form. A choice needs no parsing, so its parser is `succeed<Choice>`. */
export type FieldParsers = Record<string, (input: never) => Result<unknown, InputError>>;

export type FieldInputs<Parsers extends FieldParsers> = {
  [Name in keyof Parsers]: Parameters<Parsers[Name]>[0];
};

export type ParsedValues<Parsers extends FieldParsers> = {
  [Name in keyof Parsers]: Extract<ReturnType<Parsers[Name]>, { ok: true }>['value'];
};

/** Each field appears either in `values` or in `errors`. */
export function parseFields<Parsers extends FieldParsers>(parsers: Parsers, inputs: FieldInputs<Parsers>) {
  const values: Record<string, unknown> = {};
  const errors: { name: string; error: InputError }[] = [];
  for (const [name, parse] of Object.entries(parsers)) {
    const result = parse(inputs[name] as never);
    if (result.ok) values[name] = result.value;
    else errors.push({ name, error: result.error });
  }
  return { values: values as Partial<ParsedValues<Parsers>>, errors };
}
