import { and, eq } from 'drizzle-orm';
import { first, type Db } from '../db/drizzle';
import { receipts } from '../db/schema/sync';
import type { ReceiptStore } from './store';

export const receiptQueries = (db: Db): ReceiptStore => ({
  find: (userId, key) =>
    first(
      db
        .select()
        .from(receipts)
        .where(and(eq(receipts.userId, userId), eq(receipts.key, key))),
    ),

  async add(receipt) {
    await db.insert(receipts).values(receipt);
  },
});
