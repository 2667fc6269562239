import type { NumberRange } from '../countries';
import type { Result } from '../result';

export type InputError =
  | { code: 'required' }
  | { code: 'notANumber' }
  | { code: 'tooManyDecimals'; maxDecimals: number }
  | { code: 'outOfRange'; range: NumberRange }
  | { code: 'tooLong'; maxLength: number }
  | { code: 'futureDate' };

export type InputParser<Value> = (text: string) => Result<Value, InputError>;
