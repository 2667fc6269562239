export const input = {
  errors: {
    required: 'Falta este dato',
    notANumber: 'Escribe solo un número y revisa los puntos y las comas',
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
