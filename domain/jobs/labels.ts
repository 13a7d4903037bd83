import { z } from 'zod';

// Capitals and digits keep a QR code in its compact mode. 0, 1, I and O are too easily confused.
const ITEM_ID_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const ITEM_ID = `[${ITEM_ID_ALPHABET}]{8}`;
const LABEL = new RegExp(`^JOB-(\\d{1,10})-(${ITEM_ID})$`);

export const itemIdSchema = z.string().regex(new RegExp(`^${ITEM_ID}$`));

/** Takes its 40 bits from the tail of a random UUID, which every platform can make. */
export function itemIdFrom(uuid: string): string {
  const digits = parseInt(uuid.slice(-10), 16).toString(32).padStart(8, '0');
  return digits.replace(/./g, (digit) => ITEM_ID_ALPHABET.charAt(parseInt(digit, 32)));
}

export const labelFor = (jobNumber: number, itemId: string): string => `JOB-${jobNumber}-${itemId}`;

/** Null for a code that is not one of ours, such as a pre-printed tag. */
export function readLabel(code: string): { jobNumber: number; itemId: string } | null {
  const [, jobNumber, itemId] = LABEL.exec(code.trim().toUpperCase()) ?? [];
  return jobNumber && itemId ? { jobNumber: Number(jobNumber), itemId } : null;
}
