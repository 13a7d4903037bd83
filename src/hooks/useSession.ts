import { hasCompany, type User } from '../../domain/accounts/user';
import { useSessionContext } from '../context/SessionProvider';

type ForScreens = Omit<ReturnType<typeof useSessionContext>, 'api' | 'workspace' | 'drafts'>;

export const useSession = (): ForScreens => useSessionContext();

/** For screens that are only shown to a member of a company. */
export function useUser(): User {
  const { user } = useSessionContext();
  if (!user || !hasCompany(user)) throw new Error('Nobody is signed in to a company.');
  return user;
}
