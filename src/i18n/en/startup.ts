import type { Messages } from '../es';

export const startup: Messages['startup'] = {
  failures: {
    unreadableDatabase: {
      title: "Couldn't open your records",
      message: 'Nothing has been deleted. Free some space or restart your phone, then try again.',
    },
    newerDatabase: {
      title: 'Update Rinde',
      message:
        'Your records come from a newer version of Rinde. They are still here: update the app to open them.',
    },
  },
  stillFailing: "Your records still won't open",
  startOver: 'Start over',
  confirmStartOver: {
    title: 'Delete the records on this phone?',
    message:
      'Your trips, expenses and settings will be deleted for good. You can restore only what your account has backed up.',
    confirmLabel: 'Delete and start over',
  },
  crash: {
    title: "Couldn't show this screen",
    message: 'What you already saved is still here. If it happens again, close Rinde and reopen it.',
  },
};
