import type { Company } from '../../domain/accounts/company';
import type { Item } from '../../domain/jobs/item';
import type { Job } from '../../domain/jobs/job';
import { printed } from '../../domain/paperwork/printed';
import { nameIn, type Sources } from '../../domain/paperwork/sources';
import type { SignedPaper } from '../signedDocument';

export interface EvidenceSources {
  job: Job;
  /** Given for a file about one item. */
  item?: Item;
  company: Company;
  team: Sources['team'];
  /** Data URIs by media id. */
  photos: ReadonlyMap<string, string>;
  papers: readonly SignedPaper[];
  prepared: { userId: string; at: string };
}

/** "Marcus Bell, May 13, 2027, 8:06 AM" */
export const whoAndWhen = ({ team, company }: EvidenceSources, userId: string | null, at: string) =>
  [nameIn(team, userId), printed.timestamp(at, company.timeZone)].filter(Boolean).join(', ');
