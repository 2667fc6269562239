import type { InputError } from '../domain/input/input-error';
import type { Localization } from './localization';

export function describeInputError(error: InputError, { messages, formatNumber }: Localization): string {
  const { errors } = messages.input;
  switch (error.code) {
    case 'notANumber':
      return errors.notANumber(formatNumber(1200), formatNumber(7.5));
    case 'outOfRange':
      return errors.outOfRange(formatNumber(error.range.min), formatNumber(error.range.max));
    case 'tooManyDecimals':
      return errors.tooManyDecimals(error.maxDecimals);
    case 'tooLong':
      return errors.tooLong(error.maxLength);
    default:
      return errors[error.code];
  }
}
