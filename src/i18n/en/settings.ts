import type { Messages } from '../es';

export const settings: Messages['settings'] = {
  sections: {
    vehicles: 'Vehicle and fuel',
    calculation: 'Minimums and costs',
    alerts: 'Offer alerts',
    data: 'Your data',
  },
  addVehicle: { car: 'Add a car', motorcycle: 'Add a motorcycle' },
  thresholds: {
    title: 'Minimums for green',
    none: 'Only your required rate counts',
    introduction: 'An offer is worth it if it meets your required rate per hour and also these minimums.',
    minNetPerHour: 'Minimum net per hour',
    minNetPerHourHint: 'Still applies once your goal is reached.',
    minNetPerKm: 'Minimum net per km',
    minNet: 'Minimum net per trip',
    perTrip: (amount) => `${amount}/trip`,
    saved: 'Minimums saved',
  },
  drivingCosts: {
    title: 'Fixed cost and withholding',
    none: 'No fixed cost or withholding',
    introduction: 'Past days and the trips you already recorded do not change.',
    fixedCost: 'Fixed cost per working day',
    fixedCostHint:
      "Such as rent or insurance. Rinde subtracts it for you, so don't also add it as an expense.",
    withheldPercent: 'Withheld by the platforms',
    withheldPercentHint:
      'What is taken off the offered fare, such as tax. Leave it empty if you get the whole fare.',
    perDay: (amount) => `${amount} a day`,
    withheld: (percent) => `${percent}% withheld`,
    saved: 'Costs saved',
  },
  voice: { car: 'Voice in the car', motorcycle: 'Voice on the motorcycle' },
  voiceHint: 'Speaks the verdict and the net',
  vibration: 'Vibration',
  vibrationHint: 'Differs for green and red',
  language: 'Language',
  country: {
    title: 'Country',
    locked: 'You have records in its currency. To change it, delete your data.',
    confirmTitle: (country) => `Switch to ${country}?`,
    confirmMessage: 'The currency changes, so your fuel price, minimums and fixed cost are cleared.',
    confirm: 'Switch country',
  },
  privacy: 'Privacy',
  export: {
    title: 'Export data as CSV',
    subtitle: 'All your trips and expenses, for Excel',
    preparing: 'Preparing…',
    noRecords: 'There are no trips or expenses to export yet.',
    failed: "Couldn't export. Check that your phone has free space and try again.",
  },
};
