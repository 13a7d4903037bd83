import type { RecordKind } from '../../domain/changes';

export interface Change {
  kind: RecordKind;
  id: string;
  counter: number;
  /** For a job: who is on it, and who ever was. */
  crewIds: string[];
  deliveryCrewIds: string[];
  everCrewIds: string[];
}

export interface ChangeStore {
  /** Raises the company's counter and, on commit, wakes whoever waits for it. */
  publish(companyId: string, records: readonly Pick<Change, 'kind' | 'id'>[]): Promise<void>;
  counter(companyId: string): Promise<number>;
  /** The newest first. */
  since(companyId: string, counter: number, limit: number): Promise<Change[]>;
}
