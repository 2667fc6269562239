import type { Messages } from '../es';

export const bubble: Messages['bubble'] = {
  verdicts: { green: 'Worth it', red: 'Wait' },
  netLabel: 'after fuel',
  perKm: (amount) => `${amount}/km`,
  perHour: (amount) => `${amount}/h`,
  fareRead: (amount) => `Fare ${amount}`,
  reasons: {
    meetsHourlyRate: (rate) => `Covers your ${rate} per hour`,
    goalAlreadyReached: 'Goal reached: this is extra',
    completesGoal: 'This one completes your goal',
    losesMoney: "Doesn't even cover the fuel",
    belowHourlyRate: (rate) => `You need ${rate} per hour`,
    belowMinPerKm: (rate) => `Your minimum is ${rate} per km`,
    belowMinNet: (amount) => `Your minimum is ${amount} per trip`,
    butCompletesGoal: (reason) => `${reason}, but it would complete your goal`,
  },
  breakdown: {
    withheld: 'Withheld',
    fuel: (distance) => `Fuel, ${distance}`,
    duration: 'Time with pickup',
    requiredPerHour: 'Required per hour',
  },
  speech: (verdict, netPesos, perHourPesos) =>
    netPesos < 0 ? `${verdict}. You lose money.` : `${verdict}. ${netPesos} net, ${perHourPesos} per hour.`,
  status: {
    remaining: { label: 'Remaining', notification: (amount) => `${amount} remaining to reach your goal` },
    goalReached: { label: 'Goal reached', notification: (amount) => `Goal reached: ${amount} net so far` },
  },
  labels: {
    took: 'Took it',
    skip: 'Skip',
    retry: 'Retry',
    pause: 'Pause',
    stop: 'Stop',
    saving: 'Saving…',
    saved: 'Trip saved',
    saveFailed: 'Trip not saved',
    unreadable: "Couldn't read offer",
    cannotSee: "Can't see the screen",
    sessionChannel: 'Running session',
    alertChannel: 'Session alerts',
    notificationTitle: 'Rinde is reading offers',
    pausedTitle: 'Session paused',
    pausedText: "Rinde isn't reading offers. Tap to resume.",
  },
};
