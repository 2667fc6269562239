import type { Messages } from '../es';

export const history: Messages['history'] = {
  view: 'View by',
  views: { days: 'Days', week: 'Week', month: 'Month' },
  net: {
    days: (dayCount) => `Net in the last ${dayCount} days`,
    week: 'Net for the week',
    month: 'Net for the month',
  },
  previous: { week: 'Previous week', month: 'Previous month' },
  next: { week: 'Next week', month: 'Next month' },
  goalsReached: (reachedCount, plannedCount) =>
    `Goal reached on ${reachedCount} of ${plannedCount} ${plannedCount === 1 ? 'day' : 'days'}`,
  chart: {
    loading: 'Loading the chart…',
    failed: { title: "Couldn't show the chart", message: "Each day's figure is listed below." },
    description: (bestDate, bestNet) =>
      `Chart of net per day. The best was ${bestDate}, with ${bestNet}. The list of days has every figure.`,
  },
  spending: { title: 'Where the money went', income: 'You were paid' },
  empty: {
    title: 'No days yet',
    message: 'Plan your first day, and what you kept will show here.',
    action: 'Go to Today',
  },
  emptyPeriod: { title: 'Nothing on these dates', message: 'Use the arrows to see others.' },
};
