import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends ParsedMail {
  recipients: string[];
}

export interface MailCatcher {
  url: string;
  inbox: CaughtMail[];
  /** Set this to turn connections away, as a mail server in trouble would. */
  down: boolean;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps whatever it is sent, except to `.invalid` addresses. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(catcher.down ? new Error('Try again later') : undefined),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        catcher.inbox.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop catching.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    inbox: [],
    down: false,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
  return catcher;
}
