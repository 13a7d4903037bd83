import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { AddressRefused, type Mailer } from './Mailer';

// 5.7.x and "relaying denied" blame our own set-up, which the operator can mend while the mail waits.
const noSuchMailbox = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^55[013](?!.*(5\.7\.|relay|auth))/is),
});

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url);
  const address = addressparser(from, { flatten: true })[0]?.address ?? from;
  const domain = address.slice(address.lastIndexOf('@'));
  let failing = false;

  function explain(error: unknown): never {
    failing = !noSuchMailbox.safeParse(error).success;
    throw failing ? error : new AddressRefused();
  }

  return {
    trouble: () => (failing ? 'The mail server did not take the last mail.' : null),
    async send({ id, to, fromName, ...letter }) {
      await transport
        .sendMail({
          ...letter,
          from: { name: fromName, address },
          to: { name: '', address: to },
          messageId: `<${id}${domain}>`,
        })
        .catch(explain);
      failing = false;
    },
  };
}
