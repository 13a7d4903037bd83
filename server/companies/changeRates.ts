import { isDeepStrictEqual } from 'node:util';
import { ratesSchema, type Rates } from '../../domain/accounts/company';
import { audit } from '../audit/audit';
import type { Work } from '../writes/work';
import { changeCompany } from './changeCompany';
import { readCompany } from './readCompany';

export async function changeRates(work: Work, changes: Partial<Rates>): Promise<Rates> {
  await work.hold('rates');
  const before = ratesSchema.parse(await readCompany(work));
  const after = ratesSchema.parse(await changeCompany(work, changes));

  const changed = ratesSchema
    .keyof()
    .options.filter((rate) => !isDeepStrictEqual(before[rate], after[rate]));
  const changedOf = (rates: Rates) =>
    Object.fromEntries(changed.map((rate) => [rate, rates[rate]]));
  if (changed.length > 0) {
    await audit(work, { type: 'ratesChanged', from: changedOf(before), to: changedOf(after) });
  }
  return after;
}
