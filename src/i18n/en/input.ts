import type { Messages } from '../es';

export const input: Messages['input'] = {
  errors: {
    required: 'This is required',
    notANumber: (integer, decimal) => `Type a number, such as ${integer} or ${decimal}`,
    tooManyDecimals: (maxDecimals) =>
      maxDecimals === 0 ? 'Type a whole number' : `Use at most ${maxDecimals} decimals`,
    outOfRange: (min, max) => `Must be between ${min} and ${max}`,
    tooLong: (maxLength) => `Use at most ${maxLength} characters`,
    futureDate: 'That date is in the future',
  },
  discard: {
    title: 'Leave without saving?',
    message: 'What you typed will be lost.',
    confirmLabel: 'Leave without saving',
    cancelLabel: 'Keep editing',
  },
};
