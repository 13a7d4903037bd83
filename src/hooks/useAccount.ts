import type { NewCompany } from '../../domain/accounts/company';
import type { Joining, Registration, Reset, Verification } from '../../domain/accounts/credentials';
import type { ProfileChanges } from '../../domain/accounts/user';
import { useSessionContext } from '../context/SessionProvider';
import * as auth from '../services/auth';
import { createCompany } from '../services/company';
import { useRegistration } from '../store/registration';
import { useOnlineCall } from './useOnlineCall';

export const useChangePassword = () => useOnlineCall(auth.changePassword, 'user');

/** The steps that make or change one's own account. Each leaves the session where it should be. */
export function useAccount() {
  const { api, adopt, adoptUser, signIn } = useSessionContext();
  return {
    async register(registration: Registration) {
      await auth.register(api, registration);
      useRegistration.setState({ pending: registration });
    },
    async verify(verification: Verification) {
      await adopt(await auth.verifyAddress(api, verification));
      useRegistration.setState({ pending: null });
    },
    join: async (joining: Joining) => adopt(await auth.acceptInvite(api, joining)),
    askForReset: (email: string) => auth.askForReset(api, email),
    async reset(reset: Reset) {
      await auth.resetPassword(api, reset);
      await signIn({ email: reset.email, password: reset.password });
    },
    // The account is read again after a failure too: only the reply may have been lost.
    createCompany: (company: NewCompany) =>
      createCompany(api, company).finally(async () => adoptUser(await auth.getMe(api))),
    changeProfile: async (changes: ProfileChanges) =>
      adoptUser(await auth.changeProfile(api, changes)),
  };
}
