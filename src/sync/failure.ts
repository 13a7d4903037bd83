import { z } from 'zod';
import { apiErrorSchema } from '../../domain/apiError';
import { problemInEnglish } from '../../domain/problems';
import { Refused, Unreachable } from '../services/errors';

const refusalSchema = apiErrorSchema.shape.error;

/** Why something did not work, as plain data that a screen can word and a file can hold. */
export const failureSchema = refusalSchema.extend({
  code: z.enum([...refusalSchema.shape.code.options, 'unreachable', 'device_storage']),
  /** The newer record, with `version_conflict`. */
  current: z.looseObject({ version: z.number() }).optional(),
});
export type Failure = z.infer<typeof failureSchema>;

/** The device could not store something, most likely because it is full. */
export class NotStored extends Error {
  constructor(cause: unknown) {
    super('This device could not store the change.', { cause });
  }
}

export const storing = <Result>(writing: Promise<Result>): Promise<Result> =>
  writing.catch((cause: unknown) => Promise.reject(new NotStored(cause)));

export function failureOf(error: unknown): Failure {
  if (error instanceof Refused) {
    const { code, message, fields, current } = error;
    return { code, message, fields, current: failureSchema.shape.current.safeParse(current).data };
  }
  if (error instanceof z.ZodError) {
    const { issues } = error;
    return {
      code: 'invalid_input',
      message: issues.map(({ message }) => problemInEnglish(message)).join(' '),
      fields: Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message])),
    };
  }
  if (error instanceof Unreachable) return { code: 'unreachable', message: error.message };
  if (error instanceof NotStored) return { code: 'device_storage', message: error.message };
  return { code: 'internal', message: String(error) };
}

const FINAL: readonly Failure['code'][] = [
  'invalid_input',
  'invalid_file',
  'forbidden',
  'not_found',
  'invalid_state',
  'version_conflict',
  'too_large',
];

/** True if the same request would get the same answer, so that only a person can move it on. */
export const isFinal = ({ code }: Failure): boolean => FINAL.includes(code);

/** For housekeeping that loses nothing by failing, and is done again later. */
export const ifPossible = async (chore: Promise<unknown>): Promise<void> => {
  await Promise.allSettled([chore]);
};
