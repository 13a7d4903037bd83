import type { CubeSheet } from '../../domain/cubeSheet/cubeSheet';
import { assertVersion } from '../errors';
import type { Work } from '../writes/work';
import { readCubeSheet } from './readCubeSheet';

export async function changeCubeSheet(
  work: Work,
  { version, rooms }: CubeSheet,
): Promise<CubeSheet> {
  await work.hold('cube sheet');
  assertVersion(await readCubeSheet(work), version);
  const sheet = { version: version + 1, rooms };
  await work.stores.cubeSheets.put(work.companyId, sheet);
  work.changed('company', work.companyId);
  return sheet;
}
