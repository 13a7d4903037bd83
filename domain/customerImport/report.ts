import { z } from 'zod';
import { problem, problemTexts, type ProblemCode } from '../problems';
import { nameSchema } from '../values';

export const COLUMN_ROLES = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'nameSuffix',
  'company',
  'phone',
  'areaCode',
  'extension',
  'email',
  'notes',
  'skip',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16le', 'macintosh'] as const;

/** Heads the last column of an export, whose cells are therefore known to need no tidying. */
export const OWN_ID_HEADER = 'Ladewell ID';

export const importOptionsSchema = z.object({
  encoding: z.enum(ENCODINGS, problem('invalid')).default('utf-8'),
  sheet: nameSchema.optional(),
  /** One role for each column from the left, between commas, in place of those matched by name. */
  columns: z
    .string()
    .transform((roles) => roles.split(','))
    .pipe(z.array(z.enum(COLUMN_ROLES)))
    .optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const problemSchema = z.object({
  code: z.enum(Object.keys(problemTexts) as ProblemCode[]),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});

const contactSchema = z.object({
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
});
const importedSchema = contactSchema.extend({ notes: z.string() });

const skippedRowSchema = contactSchema.extend({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  reason: z.string(),
  /** The reason again, for an app to word in its user's language. */
  problem: problemSchema,
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const importReportSchema = z
  .object({
    /** A dry run gives them no id. */
    customers: z.array(importedSchema.extend({ id: z.string().optional() })),
    duplicates: z.array(skippedRowSchema),
    problems: z.array(skippedRowSchema),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;

export const importPreviewSchema = importReportSchema
  .extend({
    /** `customers` holds only the first few. */
    customerCount: z.number(),
    /** Totals, repeated headers and footers. */
    ignored: z.array(skippedRowSchema),
    columns: z.array(
      z.object({ header: z.string(), sample: z.string(), role: z.enum(COLUMN_ROLES) }),
    ),
    sheets: z.array(z.string()),
    sheet: z.string(),
    /** Why nothing can be imported until another file, encoding or match is chosen. */
    obstacle: problemSchema.nullable(),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importProgressSchema = z.object({ saved: z.number(), total: z.number() });
export type ImportProgress = z.infer<typeof importProgressSchema>;
