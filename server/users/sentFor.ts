import type { User } from '../../domain/accounts/user';
import { can } from '../../domain/permissions';
import { found, notAllowed } from '../errors';
import type { View } from '../writes/work';

/** Only these can have been left unsent on a device. */
const QUEUED_RESOURCES = /^\/(customers|estimates|jobs)\b/;

/** The person, no longer able to sign in, whose unsent work an admin is sending in their name. */
export async function personSentFor(
  { stores, user }: View,
  id: string,
  path: string,
): Promise<User> {
  if (!can(user, 'manageCompany') || !QUEUED_RESOURCES.test(path)) throw notAllowed();
  const team = await stores.users.list(user.companyId);
  const { email, ...person } = found(
    team.find((each) => each.id === id),
    'user',
  );
  if (person.active || email === null) throw notAllowed();
  return { ...person, email };
}
