import type { Estimate, EstimateEdit } from '../../domain/estimates/estimate';
import { settleFees } from '../../domain/estimates/fees';
import type { Work } from '../writes/work';
import { priced } from './priced';
import { assertMay, holdEstimate, saveRevision } from './revise';

export async function editEstimate(
  work: Work,
  id: string,
  { version, ...given }: EstimateEdit,
): Promise<Estimate> {
  const current = await holdEstimate(work, id);
  assertMay('edit', current, version);
  const changes = { ...given, ...settleFees(given, current) };
  const derived = await priced(work, { ...current, ...changes });
  return saveRevision(work, current, { ...changes, ...derived });
}
