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

/** The reader's language is not known before they have an account, so each mail ends in Spanish. */
const SPANISH_INSTRUCTIONS = {
  signup:
    'Para confirmar su correo, abra el enlace de arriba o escriba el código en la app. Vence en 30 minutos.',
  reset:
    'Para cambiar su contraseña, abra el enlace de arriba o escriba el código en la app. Vence en 30 minutos.',
  invite:
    'Para unirse a su equipo, abra el enlace de arriba o escriba el código en la app. Vence en 7 días.',
};

const alreadyRegistered = (publicUrl: string): Letter => ({
  fromName: 'Ladewell',
  subject: 'You already have a Ladewell account',
  text: [
    'Someone, perhaps you, tried to create an account with this address. It has one already, and nothing was changed.',
    `Sign in, or choose "Forgot password?", here:\n${publicUrl}/app/sign-in`,
    'En español: este correo ya tiene una cuenta y no se cambió nada. Inicie sesión o recupere su contraseña en el enlace de arriba.',
  ].join('\n\n'),
});

/** Draws the code only now, so that it is never stored in the clear, not even in the queue. */
export async function codeLetter(parts: Parts, mail: Mail): Promise<Letter | null> {
  const { challenges, companies, users } = parts.database.stores;
  const { publicUrl } = parts.options;
  const challenge = await challenges.find(mail.aboutId);
  if (!challenge) return null;

  const { purpose } = challenge.grant;
  const { screen, life, subject } = PURPOSES[purpose];
  await challenges.update(challenge.id, { expiresAt: add(parts.clock(), life).toISOString() });
  const account = (await users.findLogin(mail.to))?.account;
  if (purpose === 'signup' && account) return alreadyRegistered(publicUrl);
  if (purpose === 'reset' && !account?.active) return null;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await challenges.update(challenge.id, { codeHash: await hash(code) });

  const companyId = mail.companyId ?? account?.companyId;
  const company = companyId ? await companies.find(companyId) : undefined;
  const fromName = company?.name ?? 'Ladewell';
  const filledIn = new URLSearchParams({ email: mail.to, code });
  return {
    fromName,
    subject: subject(fromName),
    text: [
      `Your code is ${code}`,
      `${subject(fromName)} by opening this link:\n${publicUrl}/app/${screen}?${filledIn}`,
      `Or enter the code in the Ladewell app. If it asks for a server, yours is ${publicUrl}`,
      `The code works once, for ${formatDuration(life)}. If you did not expect it, ignore this message.`,
      `En español: su código es ${code}. ${SPANISH_INSTRUCTIONS[purpose]} Si no lo esperaba, ignore este mensaje.`,
    ].join('\n\n'),
  };
}
