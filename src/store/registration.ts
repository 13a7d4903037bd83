import { create } from 'zustand';
import type { Registration } from '../../domain/accounts/credentials';

/** The sign-up that awaits its code. It holds a password, so it is never put on disk or in a link. */
export const useRegistration = create<{ pending: Registration | null }>(() => ({ pending: null }));
