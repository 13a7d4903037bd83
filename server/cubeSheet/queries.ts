import { eq } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { cubeSheets } from '../db/schema/cubeSheets';
import type { CubeSheetStore } from './store';

export const cubeSheetQueries = (db: Db): CubeSheetStore => ({
  find: (companyId) =>
    first(
      db
        .select({ version: cubeSheets.version, rooms: cubeSheets.rooms })
        .from(cubeSheets)
        .where(eq(cubeSheets.companyId, companyId)),
    ),

  async put(companyId, sheet) {
    await db
      .insert(cubeSheets)
      .values({ companyId, ...sheet })
      .onConflictDoUpdate({ target: cubeSheets.companyId, set: sheet });
  },
});
