import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Mailer } from './Mailer';

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url);
  const address = addressparser(from, { flatten: true })[0]?.address ?? from;
  const domain = address.slice(address.lastIndexOf('@'));
  return {
    async send({ id, to, fromName, ...letter }) {
      await transport.sendMail({
        ...letter,
        from: { name: fromName, address },
        to: { name: '', address: to },
        messageId: `<${id}${domain}>`,
      });
    },
  };
}
