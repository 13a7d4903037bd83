import { randomUUID } from 'node:crypto';
import { verify } from '@node-rs/argon2';
import type { MailedCode } from '../../domain/accounts/credentials';
import { Refusal } from '../errors';
import { queueMail } from '../mail/queueMail';
import type { Parts } from '../parts';
import type { Transaction } from '../stores';
import type { Challenge, Grant } from './store';

const MAX_WRONG_TRIES = 5;

type GrantFor<Purpose> = Extract<Grant, { purpose: Purpose }>;

export async function issueChallenge(
  { stores, companyId, now }: { stores: Transaction; companyId: string | null; now: string },
  email: string,
  grant: Grant,
): Promise<void> {
  const id = randomUUID();
  await stores.challenges.add({ id, email, grant, codeHash: null, expiresAt: null, wrongTries: 0 });
  await queueMail(stores, { companyId, kind: 'code', aboutId: id, to: email, queuedAt: now });
}

async function opens({ codeHash, expiresAt, wrongTries }: Challenge, code: string, now: Date) {
  const live = expiresAt !== null && expiresAt > now.toISOString() && wrongTries < MAX_WRONG_TRIES;
  return live && codeHash !== null && verify(codeHash, code);
}

/** Spends a code and acts on it in one transaction. All other codes for the address end too. */
export async function redeemCode<Purpose extends Grant['purpose'], Result>(
  { database, clock }: Parts,
  purpose: Purpose,
  { email, code }: MailedCode,
  act: (stores: Transaction, grant: GrantFor<Purpose>) => Promise<Result>,
): Promise<Result> {
  const redeemed = await database.transaction(async (stores) => {
    await stores.lock(email);
    const open = (await stores.challenges.listFor(email)).filter(
      (each): each is Challenge & { grant: GrantFor<Purpose> } => each.grant.purpose === purpose,
    );
    for (const challenge of open) {
      if (!(await opens(challenge, code, clock()))) continue;
      await stores.challenges.removeAllFor(email);
      return { result: await act(stores, challenge.grant) };
    }
    // Refused only after the commit, or the count would be rolled back.
    for (const { id, wrongTries } of open) {
      await stores.challenges.update(id, { wrongTries: wrongTries + 1 });
    }
    return null;
  });
  if (!redeemed) throw new Refusal('invalid_code', 'That code is wrong or has expired.');
  return redeemed.result;
}
