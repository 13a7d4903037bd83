import { and, desc, eq, gt, inArray, or } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { mails } from '../db/schema/mail';
import type { MailStore } from './store';

export const mailQueries = (db: Db): MailStore => ({
  find: (id) => first(db.select().from(mails).where(eq(mails.id, id))),

  latestAbout: (companyId, aboutIds) =>
    db
      .selectDistinctOn([mails.aboutId, mails.kind])
      .from(mails)
      .where(and(eq(mails.companyId, companyId), inArray(mails.aboutId, aboutIds)))
      .orderBy(mails.aboutId, mails.kind, desc(mails.queuedAt)),

  undelivered(companyId, refusedSince) {
    const refused = and(eq(mails.status, 'refused'), gt(mails.queuedAt, refusedSince));
    return db
      .select()
      .from(mails)
      .where(and(eq(mails.companyId, companyId), or(eq(mails.status, 'failing'), refused)));
  },

  async removeAbout(aboutIds) {
    await db.delete(mails).where(inArray(mails.aboutId, aboutIds));
  },

  async add(mail) {
    await db.insert(mails).values(mail);
  },

  async update(id, state) {
    await db.update(mails).set(state).where(eq(mails.id, id));
  },
});
