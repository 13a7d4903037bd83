import { z } from 'zod';

/** Every way the API says no, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  invalid_file: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  signup_closed: 403,
  not_found: 404,
  invalid_state: 409,
  version_conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const apiErrorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
      message: z.string(),
      /** A message for each field at fault, by its path: `lines.0.qty`. */
      fields: z.record(z.string(), z.string()).optional(),
    }),
    /** The newer record, with `version_conflict`. */
    current: z.unknown().optional(),
  })
  .meta({ id: 'Error' });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
