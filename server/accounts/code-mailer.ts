import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../contract/accounts';
import type { Language } from '../../src/domain/countries';
import { ApiError } from '../http/api-error';

export type CodePurpose = 'signIn' | 'deleteAccount';

export interface CodeRequest {
  purpose: CodePurpose;
  email: string;
  language: Language;
}

export interface CodeMailer {
  /** Throws `mailUnavailable` unless the mail server accepts the message. */
  sendCode(request: CodeRequest, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8_000;

const MAIL_TEXT: Record<Language, Record<CodePurpose | 'advice', string>> = {
  es: {
    signIn: 'es tu código para entrar a Rinde',
    deleteAccount: 'es tu código para borrar tu cuenta de Rinde',
    advice: `Sirve una sola vez y vence en ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos. No se lo des a nadie.\nSi no lo pediste, ignora este correo.`,
  },
  en: {
    signIn: 'is your code to sign in to Rinde',
    deleteAccount: 'is your code to delete your Rinde account',
    advice: `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't give it to anyone.\nIf you didn't ask for it, ignore this e-mail.`,
  },
};

export function createSmtpCodeMailer(smtpUrl: string, senderEmail: string): CodeMailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode({ purpose, email, language }, code) {
      const subject = `${code} ${MAIL_TEXT[language][purpose]}`;
      const text = `${subject}.\n\n${MAIL_TEXT[language].advice}\n`;
      try {
        await transport.sendMail({ from: { name: 'Rinde', address: senderEmail }, to: email, subject, text });
      } catch (error) {
        // A mail server's reply can quote the subject, which holds the code.
        const cause = new Error(String(error).replaceAll(code, '[code]'));
        throw new ApiError('mailUnavailable', 'The mail server did not accept the message.', { cause });
      }
    },
  };
}
