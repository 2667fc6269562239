import type { Messages } from '../es';

const expenseCategories = {
  fuel: 'Fuel',
  toll: 'Toll',
  rent: 'Rent',
  wash: 'Wash',
  tyre: 'Tyre',
  oil: 'Oil',
  data: 'Data',
  other: 'Other',
  fixed: 'Fixed cost',
};

const fuelTypes = { regular: 'Regular', premium: 'Premium', diesel: 'Diesel', gnc: 'GNC' };
const litre = { symbol: 'L', singular: 'litre', plural: 'Litres' };

export const common: Messages['common'] = {
  appName: 'Rinde',
  back: 'Back',
  cancel: 'Cancel',
  continue: 'Continue',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  undone: 'Undone',
  saveFailed: 'Nothing was saved. Check that your phone has free space and try again.',
  addExpense: 'Add expense',
  addTrip: 'Add trip',
  closeDay: 'Close day',
  tabs: { today: 'Today', history: 'History', settings: 'Settings' },
  countries: { MX: 'Mexico', AR: 'Argentina' },
  vehicleTypes: { car: 'Car', motorcycle: 'Motorcycle' },
  fuelTypes: { MX: fuelTypes, AR: fuelTypes },
  fuelUnits: {
    regular: litre,
    premium: litre,
    diesel: litre,
    gnc: { symbol: 'm³', singular: 'm³', plural: 'Cubic metres' },
  },
  expenseCategories: { MX: expenseCategories, AR: expenseCategories },
  fuelMethods: {
    receipts: (amount) => `Fuel: ${amount}, from your receipts`,
    actualDistance: (amount) => `Fuel: ${amount}, from the km really driven`,
    tripEstimates: (amount) => `Fuel: ${amount}, estimated per trip`,
  },
  records: {
    title: 'Trips and expenses',
    trip: (fare) => `${fare} trip`,
    cancelledTrip: 'Cancelled trip',
    tip: (amount) => `${amount} tip`,
    notCharged: 'Not charged to this day',
  },
};
