import { z } from 'zod';
import { LIMITS } from './limits';
import { toHundredths } from './money';
import { problem } from './problems';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** For text from a scanner, which nobody can be asked to type again. */
export const storable = (scanned: string): string => scanned.split(UNSTORABLE).join('');

/** Text kept exactly as given. */
export const verbatimText = (max: number) =>
  z
    .string(problem('required'))
    .max(max, { error: problem('tooLong', { max }), abort: true })
    .refine((value) => !UNSTORABLE.test(value), problem('badCharacters'));

export const text = (max: number) => verbatimText(max).trim();
export const requiredText = (max: number) =>
  text(max).min(1, { error: problem('required'), abort: true });

export const nameSchema = requiredText(LIMITS.nameLength);
export const shortTextSchema = text(LIMITS.nameLength);
export const addressSchema = requiredText(LIMITS.addressLength);
export const noteSchema = text(LIMITS.noteLength);

export const emailSchema = requiredText(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, { error: problem('email'), abort: true })
  .regex(/@.+\.[a-z0-9-]{2,}$/, problem('email'));

export const idSchema = z.uuid(problem('invalid')).toLowerCase();

export const dateSchema = z.iso
  .date({ error: problem('date'), abort: true })
  .regex(/^20/, problem('date'));
export const timeSchema = z.iso.time({ precision: -1, error: problem('time') });
export const timestampSchema = z.iso.datetime({ offset: true }).regex(/^[12]/, problem('invalid'));

const numberBetween = (min: number, max: number) => {
  const outside = { error: problem('between', { min, max }), abort: true };
  return z.number(problem('number')).min(min, outside).max(max, outside);
};

export const wholeNumber = (min: number, max: number) =>
  numberBetween(min, max).int(problem('wholeNumber'));

/** Two places at most, so that sums and products can be worked in whole hundredths. */
export const decimal = (min: number, max: number) =>
  numberBetween(min, max).refine(
    (value) => toHundredths(value) / 100 === value,
    problem('decimals'),
  );

export const dollarsSchema = decimal(0, 1_000_000);
export const hourlyRateSchema = decimal(0, 100_000);
export const lbsPerCuFtSchema = decimal(1, 100);
export const cuFtSchema = decimal(0, 10_000);

/** A version, a sequence number or a job number: anything counted up from 1. */
export const counterSchema = wholeNumber(1, 2 ** 31 - 1);
export const versionedSchema = z.object({ version: counterSchema });

/** In a query string, `?status=` means the same as leaving it out. */
export const filter = <Value extends z.ZodType>(value: Value) =>
  z.preprocess((given) => (given === '' ? undefined : given), value.optional()).optional();

export const pageQuerySchema = z.object({
  q: shortTextSchema.optional(),
  cursor: text(2_000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const withReasonSchema = versionedSchema.extend({ reason: noteSchema.default('') });
export type WithReason = z.infer<typeof withReasonSchema>;
