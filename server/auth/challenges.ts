import { randomUUID } from 'node:crypto';
import type { MailedCode } from '../../domain/accounts/credentials';
import { Refusal } from '../errors';
import type { Caller } from '../http/caller';
import { queueMail } from '../mail/queueMail';
import type { Parts } from '../parts';
import type { Stores, Transaction } from '../stores';
import { limitGuesses } from '../throttle/throttle';
import { holderOf } from './passwords';
import type { Challenge, Grant, Purpose } from './store';

const MAX_WRONG_TRIES = 5;

type GrantFor<For extends Purpose> = Extract<Grant, { purpose: For }>;

export const wrongCode = () => new Refusal('invalid_code', 'That code is wrong or has expired.');

export const isFor =
  <For extends Purpose>(purpose: For) =>
  (challenge: Challenge): challenge is Challenge & { grant: GrantFor<For> } =>
    challenge.grant.purpose === purpose;

export const hasLapsed = ({ expiresAt, wrongTries }: Challenge, now: string): boolean =>
  wrongTries >= MAX_WRONG_TRIES || (expiresAt !== null && expiresAt <= now);

/** Their mails go too, so that none is still tried, shown as failing, or keeps a stranger's address. */
export async function dropChallenges(
  stores: Stores,
  challenges: Pick<Challenge, 'id'>[],
): Promise<void> {
  const ids = challenges.map(({ id }) => id);
  await stores.mails.removeAbout(ids);
  await stores.challenges.remove(ids);
}

const senderOf = (grant: Grant) => (grant.purpose === 'invite' ? grant.companyId : null);

/** Sign-ups stand side by side, so that a stranger's cancels nobody's. */
const replaces = (next: Grant, earlier: Grant) =>
  next.purpose !== 'signup' &&
  next.purpose === earlier.purpose &&
  senderOf(next) === senderOf(earlier);

/** Does the same for every address. Whether it has an account matters only when the mail is written. */
export async function issueChallenge(
  stores: Transaction,
  email: string,
  grant: Grant,
  now: string,
): Promise<void> {
  await stores.lock(email);
  const earlier = await stores.challenges.listFor(email);
  await dropChallenges(
    stores,
    earlier.filter((each) => replaces(grant, each.grant)),
  );

  const id = randomUUID();
  const companyId = senderOf(grant);
  const kind = companyId ? 'invitation' : 'code';
  await stores.challenges.add({ id, email, grant, codeHash: null, expiresAt: null, wrongTries: 0 });
  await queueMail(stores, { companyId, kind, aboutId: id, to: email, queuedAt: now });
}

/** Spends a code, and all others of its purpose for the address, and acts in the same transaction. */
export function redeemCode<For extends Purpose, Result>(
  { database, clock }: Parts,
  purpose: For,
  { email, code, network }: MailedCode & Caller,
  act: (stores: Transaction, grant: GrantFor<For>, all: GrantFor<For>[]) => Promise<Result>,
): Promise<Result> {
  async function tryCode(stores: Transaction) {
    await stores.lock(email);
    const now = clock().toISOString();
    const all = (await stores.challenges.listFor(email)).filter(isFor(purpose));
    const open = all.filter((each) => !hasLapsed(each, now));
    const mailed = open.flatMap(({ codeHash, ...each }) => (codeHash ? { ...each, codeHash } : []));

    const match = await holderOf(code, mailed, ({ codeHash }) => codeHash);
    if (match) {
      await dropChallenges(stores, all);
      return {
        result: await act(
          stores,
          match.grant,
          open.map(({ grant }) => grant),
        ),
      };
    }
    for (const { id, wrongTries } of mailed) {
      await stores.challenges.update(id, { wrongTries: wrongTries + 1 });
    }
    return null;
  }

  return limitGuesses(database, 'codeGuess', { email, network }, async () => {
    // Refused only after the commit, or the count of tries would be rolled back.
    const redeemed = await database.transaction(tryCode);
    if (!redeemed) throw wrongCode();
    return redeemed.result;
  });
}
