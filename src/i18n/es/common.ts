const expenseCategories = {
  fuel: 'Combustible',
  toll: 'Caseta',
  rent: 'Renta',
  wash: 'Lavado',
  tyre: 'Llanta',
  oil: 'Aceite',
  data: 'Datos',
  other: 'Otro',
  fixed: 'Costo fijo',
};

const litre = { symbol: 'L', singular: 'litro', plural: 'Litros' };

export const common = {
  appName: 'Rinde',
  back: 'Atrás',
  cancel: 'Cancelar',
  continue: 'Continuar',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  undone: 'Listo, se deshizo',
  saveFailed: 'No se guardó. Revisa que tu teléfono tenga espacio e intenta de nuevo.',
  addExpense: 'Agregar gasto',
  addTrip: 'Agregar viaje',
  closeDay: 'Cerrar día',
  tabs: { today: 'Hoy', history: 'Historial', settings: 'Ajustes' },
  countries: { MX: 'México', AR: 'Argentina' },
  vehicleTypes: { car: 'Auto', motorcycle: 'Moto' },
  fuelTypes: {
    MX: { regular: 'Magna', premium: 'Premium', diesel: 'Diésel', gnc: 'Gas natural' },
    AR: { regular: 'Nafta súper', premium: 'Nafta premium', diesel: 'Gasoil', gnc: 'GNC' },
  },
  fuelUnits: {
    regular: litre,
    premium: litre,
    diesel: litre,
    gnc: { symbol: 'm³', singular: 'm³', plural: 'Metros cúbicos' },
  },
  expenseCategories: {
    MX: expenseCategories,
    AR: { ...expenseCategories, toll: 'Peaje', rent: 'Alquiler', tyre: 'Gomería' },
  },
  fuelMethods: {
    receipts: (amount: string) => `Combustible: ${amount}, según tus cargas`,
    actualDistance: (amount: string) => `Combustible: ${amount}, según tus km reales`,
    tripEstimates: (amount: string) => `Combustible: ${amount}, estimado por viaje`,
  },
  records: {
    title: 'Viajes y gastos',
    trip: (fare: string) => `Viaje de ${fare}`,
    cancelledTrip: 'Viaje cancelado',
    tip: (amount: string) => `propina ${amount}`,
    notCharged: 'No se descuenta de este día',
  },
};
