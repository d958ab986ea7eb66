import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { ApiError } from '../common/api-error';
import { Settings } from '../settings/settings';
import { asHtml, asText, type Mail } from './mail-layout';

interface SmtpFailure {
  command?: string;
  responseCode?: number;
}

const TIMEOUT_MS = 10_000;

const CANNOT_SEND = "We can't send e-mail just now. Please try again in a moment";

@Injectable()
export class Mailer implements OnApplicationShutdown {
  private readonly transport;

  constructor({ smtp, mailFrom }: Settings) {
    this.transport = createTransport(
      {
        ...smtp,
        pool: true,
        maxConnections: 10,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: 3 * TIMEOUT_MS,
      },
      { from: mailFrom },
    );
  }

  /** Throws only when another try could succeed. An address refused for good has `bounced`. */
  send(mail: Mail): Promise<'sent' | 'bounced'> {
    const { to, subject } = mail;
    return this.transport
      .sendMail({ to: { name: '', address: to }, subject, text: asText(mail), html: asHtml(mail) })
      .then(
        () => 'sent',
        (cause: SmtpFailure) => {
          if (cause.command === 'RCPT TO' && Number(cause.responseCode) >= 500) return 'bounced';
          throw Object.assign(new ApiError('unavailable', CANNOT_SEND), { cause });
        },
      );
  }

  onApplicationShutdown() {
    this.transport.close();
  }
}
