import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { add } from 'date-fns/add';
import { formatDuration } from 'date-fns/formatDuration';
import { CODE_LENGTH } from '../../domain/accounts/credentials';
import type { Letter } from '../mail/Mailer';
import type { Mail } from '../mail/store';
import type { Parts } from '../parts';

const PURPOSES = {
  signup: { screen: 'verify', life: { minutes: 30 }, subject: () => 'Confirm your e-mail address' },
  reset: { screen: 'reset', life: { minutes: 30 }, subject: () => 'Reset your Ladewell password' },
  invite: {
    screen: 'join',
    life: { days: 7 },
    subject: (company: string) => `Join ${company} on Ladewell`,
  },
};

/** Draws the code only now, so that it is never stored in the clear, not even in the queue. */
export async function codeLetter(parts: Parts, mail: Mail): Promise<Letter | null> {
  const { challenges, companies } = parts.database.stores;
  const challenge = await challenges.find(mail.aboutId);
  if (!challenge) return null;

  const { screen, life, subject } = PURPOSES[challenge.grant.purpose];
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = add(parts.clock(), life).toISOString();
  await challenges.update(challenge.id, { codeHash: await hash(code), expiresAt });

  const company = mail.companyId ? await companies.find(mail.companyId) : undefined;
  const fromName = company?.name ?? 'Ladewell';
  const filledIn = new URLSearchParams({ email: mail.to, code });
  return {
    fromName,
    subject: subject(fromName),
    text: [
      `Your code is ${code}`,
      `Enter it in Ladewell, or open this link:\n${parts.options.publicUrl}/app/${screen}?${filledIn}`,
      `It works once, for ${formatDuration(life)}. If you did not expect it, ignore this message.`,
    ].join('\n\n'),
  };
}
