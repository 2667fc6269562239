import type { Messages } from '../es';

export const session: Messages['session'] = {
  start: 'Start session',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop session',
  openSettings: 'Open settings',
  states: { capturing: 'Session running: reading offers', paused: 'Paused: not reading offers' },
  started: 'Ready. Open Uber or DiDi.',
  captureRefused: "Without screen capture, Rinde can't read offers.",
  captureFailed: "Couldn't capture the screen. Close other apps that record it and try again.",
  stopped: {
    title: 'Session stopped',
    message: (date) => `Finished driving? Close your day (${date}) to see what you kept.`,
    notNow: 'Not now',
  },
  overlay: {
    request: {
      title: 'Turn on the bubble',
      message: 'To show it on top of Uber and DiDi, Rinde needs permission to draw over other apps.',
    },
    instructions: {
      title: 'You only do this once',
      message: 'Open settings, find Rinde in the list, turn the permission on and come back.',
    },
    restricted: {
      title: "Android won't let you turn it on?",
      message:
        'In the app info, tap the three dots at the top and choose “Allow restricted settings”. Then try again.',
    },
    openAppInfo: 'Open app info',
    unsupported: {
      title: "This phone can't show the bubble",
      message: 'Android Go lets nothing draw over other apps, and no setting changes that.',
    },
    alternative: {
      title: 'You can still use Rinde',
      message:
        "Type a trip's fare, km and minutes to see if it is worth it. Goals, expenses and history work as usual.",
    },
  },
  disclosure: {
    purpose: {
      title: 'Rinde will read your screen',
      message: 'Only to find offers while you use other apps. It neither stores nor sends images or text.',
    },
    wholeScreen: {
      title: 'Choose “Entire screen”',
      message: "Android asks you next. With a single app, Rinde can't see the others.",
    },
    sideEffects: {
      title: 'Locking the phone may pause it',
      message: 'During a session, Android may also hide the text of your notifications.',
    },
    accept: 'Agree and continue',
  },
  notices: {
    notificationsDenied: {
      title: 'Notifications are off',
      message: "Your session works, but Rinde can't tell you if it pauses.",
    },
    cannotSee: {
      title: "Rinde couldn't see the screen",
      message:
        'Pause, resume and choose “Entire screen”. If nothing changes, the other app blocks capture: use “Add trip”.',
    },
    processKilled: {
      title: 'Your phone closed Rinde mid-session',
      message:
        "Your trips are still saved. To prevent it, set Rinde's battery use to “Unrestricted”. On Xiaomi, turn on “Autostart”; on Samsung, remove it from sleeping apps.",
    },
    saveFailed: {
      title: "Part of your session wasn't saved",
      message: 'Free some space on your phone, and check that no trip is missing.',
    },
    dayClosedElsewhere: {
      title: 'This day is closed in your backup',
      message: 'Rinde stopped reading offers. To keep driving, tap “Reopen day”.',
    },
  },
};
