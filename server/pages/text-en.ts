import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../contract/accounts';

export const ENGLISH_TEXT = {
  otherLanguage: { code: 'es', name: 'Español' },
  independence:
    'Rinde is independent. It is not affiliated with Uber, DiDi, any other ride-hailing platform or any government.',
  privacy: {
    title: 'Privacy',
    summary:
      'What is on your screen never leaves your phone. You can use Rinde without an account until you subscribe.',
    sections: [
      {
        heading: 'Your screen',
        paragraphs: [
          'During a session, Rinde reads the screen only to find trip offers. This happens on your phone. No image or screen text is stored or sent, and anything that is not an offer is discarded at once.',
          'A trip holds only numbers, its verdict and its time: never an address or anything about a passenger. Rinde never accepts a trip for you and never accesses your Uber or DiDi account.',
        ],
      },
      {
        heading: 'What Google receives',
        paragraphs: [
          "Rinde recognises text with Google's ML Kit, on your phone. ML Kit sends Google no images or text, but it does send usage and performance metrics, such as the phone's model, the app's version, an installation identifier, image sizes and processing times. Rinde cannot turn this off.",
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          "If you allow it, your approximate location is used to show nearby fuel stations. The app downloads the whole country's list and searches it on your phone, so your location is never sent. The prices come from public government data.",
        ],
      },
      {
        heading: 'If you sign in',
        paragraphs: [
          'Our server stores your e-mail address, when you signed in, the dates of your trial and a backup. The backup holds your country, plans, session times, trips, expenses with their notes, vehicle, chosen fuel station and settings. We use it only to restore your data. It is not end-to-end encrypted.',
          'Our mail provider receives your address in order to deliver your codes.',
        ],
      },
      {
        heading: 'If you subscribe',
        paragraphs: [
          "You pay on Mercado Pago's page, and we never see your card. We give Mercado Pago the e-mail address that you enter for the payment. We store that address, the country, the price, the state of the subscription, and each charge's identifier, date and result.",
        ],
      },
      {
        heading: 'Logs and abuse',
        paragraphs: [
          "Our server sees your IP address when the app connects, but its logs hold no IP or e-mail addresses. To limit abuse, it counts requests under a keyed hash of your IP address, e-mail address or account, which it removes within two days. We don't sell your data or show advertising.",
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'You can correct your records in the app, and export them from Settings. We keep your account until you delete it, in Settings or on this site. Deleting it cancels the subscription and removes everything that the account holds. Mercado Pago keeps its own payment records.',
        ],
      },
    ],
    contactHeading: 'Who is responsible',
    contact: 'To access, correct or delete your data, or to object to its use, write to',
  },
  deleteAccount: {
    title: 'Delete your account',
    summary:
      'This cancels your subscription and deletes your account and its backup for good. Any paid time that remains is lost.',
    phoneNote:
      'The records on your phone stay there. To remove them, use Settings in the app, or uninstall it.',
    emailLabel: "Your account's e-mail",
    sendCode: 'Send me a code',
    codeSent: `We sent a 6-digit code, valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes, to`,
    codeLabel: 'Code',
    confirm: 'Delete my account for good',
    resendCode: 'Send another code',
    deleted: 'Your account and its backup were deleted. If you had a subscription, it will not renew.',
    noAccount: 'That e-mail has no account, so there was nothing to delete. Did you use another address?',
    errors: {
      emailInvalid: 'Check the e-mail. It should look like name@example.com.',
      codeIncorrect: "That isn't the code. Check the 6 digits in the latest e-mail.",
      codeExpired: 'That code no longer works. Ask for another.',
      rateLimited: 'Too many tries. Try again later.',
      unavailable: "We couldn't do it right now. Try again in a few minutes.",
    },
  },
  checkoutReturn: {
    title: 'Go back to Rinde',
    summary: 'Open the app to see whether your payment went through.',
    note: "Mercado Pago can take a few hours to confirm it. You don't need to pay again.",
  },
};

export type PageText = typeof ENGLISH_TEXT;
