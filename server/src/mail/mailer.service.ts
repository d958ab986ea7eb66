import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { ApiError } from '../common/api-error';
import { Settings } from '../settings/settings';
import { asHtml, asText, type Mail } from './mail-layout';

interface SmtpFailure {
  command?: string;
  response?: string;
}

const TIMEOUT_MS = 10_000;

const CANNOT_SEND = "We can't send e-mail just now. Please try again in a moment";

// Status 5.7 is about our right to relay, not about the address, so that mail is worth keeping.
const isBounce = ({ command, response = '' }: SmtpFailure) =>
  command === 'RCPT TO' && /^(501|55[0-36])(?!.5\.7\.)/.test(response);

@Injectable()
export class Mailer implements OnApplicationShutdown {
  private readonly logger = new Logger('Mailer');
  private readonly transport;
  private readonly domain: string;

  constructor({ smtp, mailFrom, publicUrl }: Settings) {
    this.domain = new URL(publicUrl).hostname;
    this.transport = createTransport(
      {
        ...smtp,
        pool: true,
        maxConnections: 20,
        maxMessages: 1_000,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: 3 * TIMEOUT_MS,
      },
      { from: mailFrom },
    );
  }

  /** Throws only when another try could succeed. An address refused for good has `bounced`. */
  send(mail: Mail): Promise<'sent' | 'bounced'> {
    const { id, to, subject } = mail;
    return this.transport
      .sendMail({
        to: { name: '', address: to },
        subject,
        text: asText(mail),
        html: asHtml(mail),
        messageId: id && `<${id}@${this.domain}>`,
      })
      .then(
        () => 'sent',
        (cause: SmtpFailure) => {
          if (!isBounce(cause))
            throw Object.assign(new ApiError('unavailable', CANNOT_SEND), { cause });
          this.logger.warn('The mail server refused an address');
          return 'bounced';
        },
      );
  }

  onApplicationShutdown() {
    this.transport.close();
  }
}
