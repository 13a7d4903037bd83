import type { PasswordChange } from '../../domain/accounts/credentials';
import { problem } from '../../domain/problems';
import { invalidInput } from '../errors';
import type { Caller } from '../http/caller';
import type { Parts } from '../parts';
import { hashNewPassword } from './passwords';
import { withPassword } from './withPassword';

const wrong = () => invalidInput({ currentPassword: problem('passwordWrong') });

/** Ends every session but the one that asks. */
export async function changePassword(
  parts: Parts,
  { email, sessionId }: { email: string; sessionId: string },
  { currentPassword, password, network }: PasswordChange & Caller,
): Promise<void> {
  const passwordHash = await hashNewPassword(password);
  const login = { email, password: currentPassword, network };
  await withPassword(parts, login, wrong, async (stores, { id }) => {
    await stores.users.update(id, { passwordHash });
    await stores.sessions.removeAllOf(id, sessionId);
  });
}
