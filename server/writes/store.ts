/** Proof that a write with this Idempotency-Key took effect. */
export interface Receipt {
  userId: string;
  key: string;
  request: string;
  recordId: string;
  version: number | null;
  at: string;
}

export interface ReceiptStore {
  find(userId: string, key: string): Promise<Receipt | undefined>;
  add(receipt: Receipt): Promise<void>;
}
