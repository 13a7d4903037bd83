import { first, ownRow, wroteRow, type Db } from '../db/drizzle';
import { media } from '../db/schema/field';
import type { MediaStore } from './store';

export const mediaQueries = (db: Db): MediaStore => ({
  find: (companyId, id) =>
    first(
      db
        .select()
        .from(media)
        .where(ownRow(media, companyId, id)),
    ),

  add: (file) => wroteRow(db.insert(media).values(file).onConflictDoNothing()),
});
