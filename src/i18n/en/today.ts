import type { Messages } from '../es';

export const today: Messages['today'] = {
  noPlan: {
    title: 'Plan your day',
    message: 'Set your goal and hours, and Rinde tells you which trips are worth it.',
  },
  editPlan: 'Edit plan',
  goal: 'Goal',
  goalReached: 'Goal reached',
  progress: 'Progress toward your goal',
  remaining: 'Remaining',
  shortfall: 'Short by',
  netSoFar: 'Net so far',
  finalNet: 'Day closed. You kept',
  requiredPerHour: 'Required per hour',
  hoursLeft: 'Hours left',
  overPlannedHours: 'Over planned hours',
  noRecordsYet: 'Tap “Took it” on the bubble and the trip appears here.',
  noRecords: 'Nothing recorded today.',
  dismiss: 'Got it',
  plan: {
    title: 'Plan day',
    goal: 'Goal',
    hours: 'Planned hours',
    goalHint: 'Your goal is what you want to keep, after fuel and expenses.',
    vehicle: 'Vehicle',
    fixedCost: (amount) => `Also covers your fixed cost of ${amount} a day.`,
    floorApplies: (plannedRate) => `This is your minimum from Settings. Your goal needs only ${plannedRate}.`,
    ignoresRecords: 'Not counting the day so far.',
    setUpVehicle: { car: 'Set up car', motorcycle: 'Set up motorcycle' },
    save: 'Save plan',
  },
  missingPrice: {
    title: (fuelName) => `${fuelName} has no price yet`,
    message: 'Until it has one, Rinde calculates with your previous fuel.',
    action: 'Set price',
  },
  prompts: {
    decline: 'No, thanks',
    extendHours: {
      lastHour: {
        title: 'Driving for longer?',
        message: 'This is your last hour, so each trip has to pay more to come out green.',
      },
      overHours: {
        title: 'Driving for longer?',
        message: 'Add hours and Rinde works out again what your goal requires.',
      },
      accept: (hours) => `+${hours} h`,
      saved: 'Hours added to your plan',
    },
    keepPlannedRate: {
      title: (rate) => `Keep ${rate} per hour as your minimum?`,
      message: 'With the goal reached, even a poorly paid trip can come out green.',
      accept: 'Yes, keep it',
      saved: 'Minimum saved. Change it in Settings.',
    },
  },
  waitingOffers: {
    title: 'Offers to confirm',
    count: (count) => `${count} ${count === 1 ? 'offer' : 'offers'} to confirm`,
    review: 'Review',
    instructions: 'Once parked, mark the ones you took. Only those count toward your goal.',
    net: (amount) => `${amount} net`,
    discard: 'Discard',
    discardAll: 'Discard all',
    discarded: (count) => (count === 1 ? 'Offer discarded' : `${count} offers discarded`),
    empty: {
      title: 'All caught up',
      message: "Offers that you don't answer on the bubble wait for you here.",
    },
    done: 'Done',
  },
  lostOffers: {
    count: (count) =>
      count === 1 ? '1 unconfirmed offer was lost' : `${count} unconfirmed offers were lost`,
    message: 'Rinde was closed before you answered. If a trip is missing, enter it with “Add trip”.',
  },
  closedDay: {
    summary: 'Summary',
    reopen: 'Reopen day',
    confirmReopen: {
      title: 'Reopen the day?',
      message:
        'The payout and km that you typed when closing it will be cleared. Your trips and expenses stay.',
    },
  },
};
