export const input = {
  errors: {
    required: 'Falta este dato',
    notANumber: (integer: string, decimal: string) => `Escribe un número, como ${integer} o ${decimal}`,
    tooManyDecimals: (maxDecimals: number): string =>
      maxDecimals === 0 ? 'Escríbelo sin decimales' : `Usa máximo ${maxDecimals} decimales`,
    outOfRange: (min: string, max: string) => `Debe estar entre ${min} y ${max}`,
    tooLong: (maxLength: number) => `Usa máximo ${maxLength} caracteres`,
    futureDate: 'Esa fecha todavía no llega',
  },
  discard: {
    title: '¿Salir sin guardar?',
    message: 'Vas a perder lo que escribiste.',
    confirmLabel: 'Salir sin guardar',
    cancelLabel: 'Seguir editando',
  },
};
