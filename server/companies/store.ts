import type { Company } from '../../domain/accounts/company';

export interface CompanyStore {
  /** Whether this server has any company at all. */
  exists(): Promise<boolean>;
  find(id: string): Promise<Company | undefined>;
  add(company: Company): Promise<void>;
  update(id: string, changes: Partial<Company>): Promise<void>;
  /** Others wait for the number after it until this transaction ends, so none is skipped. */
  takeJobNumber(id: string): Promise<number | undefined>;
}
