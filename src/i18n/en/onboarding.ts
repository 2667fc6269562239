import type { Messages } from '../es';

export const onboarding: Messages['onboarding'] = {
  step: (stepNumber, stepCount) => `Step ${stepNumber} of ${stepCount}`,
  welcome: {
    headline: { title: 'What you really keep', message: 'For Uber and DiDi drivers.' },
    verdict: {
      title: 'See if a trip is worth it',
      message: 'Green or red, after fuel.',
    },
    goal: { title: 'Reach your goal', message: 'Always know how much is missing.' },
    books: { title: 'Honest books', message: 'Your real profit at the end of the day.' },
    start: 'Get started',
    signIn: 'I already have an account',
  },
  privacy: {
    title: 'Your privacy',
    screen: {
      title: 'Your screen stays on your phone',
      message:
        'Rinde reads it only during a session, to find offers. It neither stores nor sends images or text, and anything that is not an offer is discarded at once.',
    },
    trips: {
      title: 'Only numbers from each trip',
      message: 'Amounts, distance, duration, time and the verdict. Never addresses or passenger details.',
    },
    control: {
      title: 'You decide',
      message: 'Rinde never accepts trips for you and never accesses your Uber or DiDi account.',
    },
    metrics: {
      title: 'What Google receives',
      message:
        'Text is recognised on your phone by ML Kit, which sends Google usage and performance metrics, such as the phone model and an installation identifier. It never sends what is on screen.',
    },
    account: {
      title: 'An account is optional',
      message:
        'If you sign in, our server keeps your e-mail address, your subscription and a backup of your records and settings. You can delete it all in Settings.',
    },
    independence: {
      title: 'Rinde is independent',
      message: 'It is not affiliated with Uber, DiDi, any other platform or any government.',
    },
  },
  permissions: {
    title: 'Permissions',
    introduction: 'Rinde asks for each one when it needs it.',
    overlay: { title: 'Draw over other apps', message: 'To show the bubble on top of Uber and DiDi.' },
    capture: {
      title: 'Screen capture',
      message: 'To read offers. Android asks at each session, and shows a notification while it is active.',
    },
    notifications: {
      title: 'Notifications',
      message: 'To show that a session is running, and how much is missing.',
    },
    location: {
      title: 'Approximate location',
      message: 'Optional, to find nearby fuel stations. It never leaves your phone.',
    },
  },
  country: {
    title: 'Your country',
    question: 'Where do you drive?',
    currencies: { MX: 'Mexican pesos', AR: 'Argentine pesos' },
    currencyUse: 'For your goals, trips and expenses.',
    fuelPrices: 'Fuel prices',
    fuelSource: (publisher) => `From the public data of the ${publisher}.`,
    lockWarning: "Once you have recorded days, the country can't be changed.",
  },
  vehicle: {
    title: 'Your vehicle',
    type: 'What do you drive?',
    fuelType: 'Fuel type',
    consumption: (unit) => `Km per ${unit}`,
    consumptionHints: {
      car: 'In town, a car usually does 10 to 16.',
      motorcycle: 'In town, a motorcycle usually does 30 to 45.',
    },
    pastTripsUnchanged: 'Trips that you already saved stay as they are.',
    saved: 'Vehicle saved',
  },
};
