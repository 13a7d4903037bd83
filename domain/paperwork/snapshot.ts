import { z } from 'zod';
import type { Company } from '../accounts/company';
import { isTimeZone } from '../zones';

const SNAPSHOT_FORMAT = 1;

const letterheadSchema = z.object({
  name: z.string(),
  legalName: z.string(),
  address: z.string(),
  phone: z.string(),
  usdotNumber: z.string(),
  stateNumber: z.string(),
});
export type Letterhead = z.infer<typeof letterheadSchema>;

const statedSchema = z.object({
  label: z.string(),
  value: z.string(),
  /** The pre-filled value, if it was changed on site. */
  was: z.string().optional(),
  strong: z.boolean().optional(),
});
export type Stated = z.infer<typeof statedSchema>;

const part = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), title: z.string(), ...shape });

const partSchema = z.discriminatedUnion('type', [
  part('fields', { fields: z.array(statedSchema) }),
  // Each row starts with the item's number and its name.
  part('items', { columns: z.array(z.string()), rows: z.array(z.array(z.string())) }),
  part('legend', { fields: z.array(statedSchema) }),
  part('text', { text: z.string() }),
]);
export type Part = z.infer<typeof partSchema>;
export type PartOf<Type extends Part['type']> = Extract<Part, { type: Type }>;

/**
 * A document as it was shown for signing. It carries its own headings and wording, so that no later
 * change to the job, the company or this program alters what it says.
 */
const snapshotSchema = z.object({
  format: z.literal(SNAPSHOT_FORMAT),
  title: z.string(),
  jobNumber: z.number(),
  timeZone: z.string().refine(isTimeZone),
  letterhead: letterheadSchema,
  parts: z.array(partSchema),
  /** What a signature means. */
  statement: z.string(),
  /** What each signer agrees to before the pad opens. */
  consent: z.string(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const section = (title: string, ...fields: (Stated | false)[]): Part => ({
  type: 'fields',
  title,
  fields: fields.filter((each) => each !== false),
});

export const passage = (title: string, text = ''): Part => ({ type: 'text', title, text });

const CONSENT = 'I agree to sign this document electronically and to get my copy electronically.';

type Contents = Pick<Snapshot, 'title' | 'jobNumber' | 'parts' | 'statement'>;

const isBlank = (each: Part): boolean =>
  ('rows' in each ? each.rows : 'fields' in each ? each.fields : each.text).length === 0;

/** Parts with nothing to say are left out. */
export const composeSnapshot = (company: Company, contents: Contents): Snapshot => ({
  format: SNAPSHOT_FORMAT,
  timeZone: company.timeZone,
  letterhead: letterheadSchema.parse(company),
  ...contents,
  parts: contents.parts.filter((each) => !isBlank(each)),
  consent: CONSENT,
});

/** Null for text in a format that this program does not know. */
export function readSnapshot(text: string): Snapshot | null {
  try {
    return snapshotSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** How a document marks a value that is not the pre-filled one. */
export function editNote({ was }: Stated): string | undefined {
  if (was === undefined) return undefined;
  return was === '' ? 'Entered on site' : `Edited on site. Was: ${was}`;
}

/** What stands under the company's name. */
export const letterheadLines = (company: Letterhead): string[] =>
  [
    [company.legalName !== company.name && company.legalName, company.address],
    [
      company.phone,
      company.usdotNumber && `USDOT ${company.usdotNumber}`,
      company.stateNumber && `State no. ${company.stateNumber}`,
    ],
  ]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean);
