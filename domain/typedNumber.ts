import { z } from 'zod';
import { problem } from './problems';

const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}([,\s]\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA = /^-?[\d.\s]*,\d+$/;

/** Reads a number as people type it ("$1,250.50", "10 %"), then holds it to `rule`. */
export const typedNumber = (rule: z.ZodType<number, number>, whenBlank?: number) =>
  z
    .string()
    .transform((typed, context) => {
      const digits = typed
        .replace(/\s+/g, ' ')
        .replace(/^ ?\$|[$%] ?$/g, '')
        .replace(/ ?([.,]) ?/g, '$1')
        .trim();
      if (PLAIN.test(digits) || GROUPED.test(digits)) return Number(digits.replace(/[,\s]/g, ''));
      if (digits === '' && whenBlank !== undefined) return whenBlank;
      context.addIssue({ code: 'custom', message: whyUnreadable(digits) });
      return z.NEVER;
    })
    .pipe(rule);

function whyUnreadable(digits: string): string {
  if (digits === '') return problem('required');
  if (!DECIMAL_COMMA.test(digits)) return problem('number');
  return problem('ambiguousNumber', { decimal: digits.replace(/[.\s]/g, '').replace(',', '.') });
}

// "$50" in a percentage, or "10%" in a fee, means something else than the bare number would.

export const typedMoney = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .regex(/^[^%]*$/, problem('dollarsOnly'))
    .pipe(typedNumber(rule));

export const typedPercent = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .regex(/^[^$]*$/, problem('percentOnly'))
    .pipe(typedNumber(rule));

export const typedCount = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .regex(/^[\d\s.,-]*$/, problem('wholeNumber'))
    .pipe(typedNumber(rule));

/** Extends `schema` to accept the field's own `unit` after the number, as in "4.5 hrs". */
export const allowUnit = (unit: RegExp, schema: z.ZodType<number, string>) =>
  z
    .string()
    .transform((text) => text.trim().replace(unit, ''))
    .pipe(schema);
