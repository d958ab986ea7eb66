import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId?: string;
  receivedAt: string;
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

const WAIT_MS = 30_000;

/** A mail server on loopback that keeps what it is sent. Addresses at `.invalid` bounce. */
export async function startInbox() {
  const mails: ReceivedMail[] = [];
  const handedOut = new WeakSet<ReceivedMail>();
  const events = new EventEmitter().setMaxListeners(0);
  let server: SMTPServer | undefined;
  let port = 0;

  /** After `stop`, this listens again on the same port. */
  async function start() {
    if (server) return;
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        done(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : undefined),
      onData(stream, { envelope }, done) {
        simpleParser(stream, { skipTextToHtml: true }).then(
          ({ subject = '', text = '', html, messageId }) => {
            const receivedAt = new Date().toISOString();
            for (const { address } of envelope.rcptTo)
              mails.push({ to: address, subject, text, html: html || '', messageId, receivedAt });
            events.emit('mail');
            done();
          },
          done,
        );
      },
    });
    // A sender that is killed resets its connections.
    server.on('error', () => {});
    const socket = server.listen(port, '127.0.0.1');
    await once(socket, 'listening');
    port = (socket.address() as AddressInfo).port;
  }

  async function stop() {
    const running = server;
    server = undefined;
    if (running) await new Promise<void>(resolve => running.close(resolve));
  }

  /** The earliest such mail that no earlier call returned. */
  async function waitFor(to: string, subject = /./, since = 0): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const mail = mails
        .slice(since)
        .find(each => each.to === to && subject.test(each.subject) && !handedOut.has(each));
      if (mail) {
        handedOut.add(mail);
        return mail;
      }
      await once(events, 'mail', { signal }).catch(() => {
        throw new Error(`No mail matching ${subject} reached ${to}`);
      });
    }
  }

  async function codeFor(to: string, since = 0): Promise<string> {
    const { text } = await waitFor(to, /Trundle code/, since);
    return /^\d+$/m.exec(text)![0];
  }

  await start();
  return { url: `smtp://127.0.0.1:${port}`, mails, waitFor, codeFor, start, stop };
}
