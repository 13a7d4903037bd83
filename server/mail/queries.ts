import { eq } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { mails } from '../db/schema/mail';
import type { MailStore } from './store';

export const mailQueries = (db: Db): MailStore => ({
  find: (id) => first(db.select().from(mails).where(eq(mails.id, id))),

  async add(mail) {
    await db.insert(mails).values(mail);
  },

  async update(id, state) {
    await db.update(mails).set(state).where(eq(mails.id, id));
  },
});
