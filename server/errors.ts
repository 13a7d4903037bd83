import type { ApiErrorBody, ErrorCode } from '../domain/apiError';
import {
  problem,
  problemInEnglish,
  type ProblemCode,
  type ProblemValues,
} from '../domain/problems';

/** A request that the server understood and will not carry out. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    private readonly details: { fields?: Record<string, string>; current?: unknown } = {},
  ) {
    super(message);
  }

  get body(): ApiErrorBody {
    const { fields, current } = this.details;
    return { error: { code: this.code, message: this.message, fields }, current };
  }
}

export class TooManyTries extends Refusal {
  constructor(readonly waitMs: number) {
    super('rate_limited', `Too many tries. Try again in ${Math.ceil(waitMs / 60_000)} min.`);
  }
}

export const notAllowed = () => new Refusal('forbidden', 'You are not allowed to do this.');

export const notFound = (what: string) => new Refusal('not_found', `There is no such ${what}.`);

/** Takes a problem code rather than a message, so that the app can translate the refusal. */
export const invalidState = (code: ProblemCode, values?: ProblemValues) =>
  new Refusal('invalid_state', problemInEnglish(problem(code, values)));

export const tooLarge = (code: 'fileTooLarge' | 'requestTooLarge', maxBytes: number) =>
  new Refusal('too_large', problemInEnglish(problem(code, { max: maxBytes / 1024 / 1024 })));

/** Takes a message, or a packed problem, for each field at fault. */
export function invalidInput(problems: Record<string, string>): Refusal {
  const worded = Object.entries(problems).map(
    ([field, message]) => [field, problemInEnglish(message)] as const,
  );
  const summary = worded.slice(0, 3).map(([field, message]) => `${field}: ${message}`);
  return new Refusal('invalid_input', summary.join(' '), { fields: Object.fromEntries(worded) });
}

export function found<Found>(record: Found | undefined, what: string): Found {
  if (record === undefined) throw notFound(what);
  return record;
}

export function assertVersion(current: { version: number }, version: number): void {
  if (current.version === version) return;
  throw new Refusal('version_conflict', 'Someone else changed this first.', { current });
}

/** For an id that a client chose and that is in use. Another company's record stays unseen. */
export const idTaken = (ownRecord: object | undefined, what: string) =>
  ownRecord ? invalidState('existsAlready') : notFound(what);

const POSTGRES_DISK_FULL = '53100';

export const isOutOfRoom = (error: unknown): boolean =>
  error instanceof Error &&
  'code' in error &&
  (error.code === 'ENOSPC' || error.code === 'EDQUOT' || error.code === POSTGRES_DISK_FULL);
