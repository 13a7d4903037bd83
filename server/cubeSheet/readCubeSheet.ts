import type { CubeSheet } from '../../domain/cubeSheet/cubeSheet';
import { STARTER_ROOMS } from '../../domain/cubeSheet/starter';
import type { View } from '../writes/work';

export const readCubeSheet = async ({ stores, user }: View): Promise<CubeSheet> =>
  (await stores.cubeSheets.find(user.companyId)) ?? { version: 1, rooms: STARTER_ROOMS };
