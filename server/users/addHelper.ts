import { randomUUID } from 'node:crypto';
import type { Teammate } from '../../domain/accounts/user';
import type { Work } from '../writes/work';

export async function addHelper(work: Work, name: string): Promise<Teammate> {
  const { stores, companyId } = work;
  const helper = {
    id: randomUUID(),
    companyId,
    name,
    email: null,
    role: 'crew',
    active: true,
  } as const;
  await stores.users.add({ ...helper, passwordHash: null });
  work.changed('user', helper.id);
  return { ...helper, signsIn: false };
}
