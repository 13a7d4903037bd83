import { hash, verify } from '@node-rs/argon2';
import { problem } from '../../domain/problems';
import { invalidInput } from '../errors';
import { isCommonPassword } from './commonPasswords';

// Keyboards differ in how they encode the same accented letter.
const canonical = (secret: string) => secret.normalize('NFKC');

/** Argon2id, at the library's cost of 19 MiB and two passes. */
export async function hashNewPassword(password: string): Promise<string> {
  if (isCommonPassword(canonical(password)))
    throw invalidInput({ password: problem('passwordCommon') });
  return hash(canonical(password));
}

/** The first holder whose hash fits. With none it takes as long, so that timing tells nothing. */
export async function holderOf<Holder>(
  secret: string,
  holders: readonly Holder[],
  hashOf: (holder: Holder) => string,
): Promise<Holder | undefined> {
  if (holders.length === 0) await hash(secret);
  for (const holder of holders) {
    if (await verify(hashOf(holder), canonical(secret))) return holder;
  }
  return undefined;
}
