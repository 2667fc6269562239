import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

interface MailMessage {
  to: string;
  subject: string;
  text: string;
  /** The first six-digit number in `text`. */
  code: string | undefined;
}

/** A real SMTP server on loopback that keeps its mail in memory. */
export class SmtpMailbox {
  /** Newest first. */
  readonly messages: MailMessage[] = [];
  /** False refuses each message, with a reply that quotes its recipient and subject. */
  isAcceptingMail = true;
  /** False closes each connection before the greeting. */
  isAvailable = true;

  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      this.receiveMessage(stream, session).then(() => callback(), callback);
    },
  });

  static async start(): Promise<SmtpMailbox> {
    const mailbox = new SmtpMailbox();
    mailbox.smtp.server.on('connection', (socket) => mailbox.isAvailable || socket.destroy());
    await once(mailbox.smtp.listen(0, '127.0.0.1'), 'listening');
    return mailbox;
  }

  get url(): string {
    return `smtp://127.0.0.1:${(this.smtp.server.address() as AddressInfo).port}`;
  }

  findLatestMessage(recipient: string): MailMessage | undefined {
    return this.messages.find((message) => message.to === recipient);
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(resolve));
  }

  private async receiveMessage(stream: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const to = envelope.rcptTo.map(({ address }) => address).join(', ');
    if (!this.isAcceptingMail) throw new Error(`Message "${subject}" for <${to}> refused`);
    this.messages.unshift({ to, subject, text, code: text.match(/\b\d{6}\b/)?.[0] });
  }
}
