import type { z } from 'zod';

/** Undefined for text that is missing, cut off or of another shape. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
