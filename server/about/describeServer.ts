import type { ServerInfo } from '../../domain/accounts/server';
import type { Parts } from '../parts';
import type { Stores } from '../stores';

export async function describeServer(
  { openSignup, publicUrl }: Parts['options'],
  stores: Stores,
): Promise<ServerInfo> {
  const empty = !(await stores.companies.exists());
  return { app: 'ladewell', signupOpen: openSignup || empty, empty, publicUrl };
}
