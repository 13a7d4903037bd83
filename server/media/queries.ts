import { and, eq, getTableColumns, lte } from 'drizzle-orm';
import { first, keyset, ownRow, wroteRow, type Db } from '../db/drizzle';
import { isKeptIdImage, media } from '../db/schema/field';
import { jobs } from '../db/schema/jobs';
import { DELETED, type MediaStore } from './store';

export const mediaQueries = (db: Db): MediaStore => ({
  find: (companyId, id) =>
    first(
      db
        .select()
        .from(media)
        .where(ownRow(media, companyId, id)),
    ),

  listOfCompany: (companyId, { after, limit }) =>
    db
      .select({ ...getTableColumns(media), jobNumber: jobs.number })
      .from(media)
      .innerJoin(jobs, eq(jobs.id, media.jobId))
      .where(and(eq(media.companyId, companyId), keyset([media.id], '>', after)))
      .orderBy(media.id)
      .limit(limit),

  add: (file) => wroteRow(db.insert(media).values(file).onConflictDoNothing()),

  idImagesOfJobsClosedBy: (instant, limit) =>
    db
      .select(getTableColumns(media))
      .from(media)
      .innerJoin(jobs, eq(jobs.id, media.jobId))
      .where(and(isKeptIdImage(media), lte(jobs.closedAt, instant)))
      .limit(limit),

  async markDeleted(id) {
    await db.update(media).set(DELETED).where(eq(media.id, id));
  },
});
