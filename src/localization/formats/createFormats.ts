import type { TFunction } from 'i18next';
import { readProblem } from '../../../domain/problems';
import { failureOf, failureSchema } from '../../sync/failure';
import { calendarFormats } from './calendarFormats';
import { nameFormats } from './nameFormats';
import { numberFormats } from './numberFormats';

export function createFormats(language: string, t: TFunction, timeZone: string) {
  // Dollars, cubic feet and the 12-hour clock are American in every language.
  const locale = `${language}-US`;
  const numbers = numberFormats(locale, t);

  /** Words a schema's problem. A message that is already worded passes through. */
  function problem(message: string): string {
    const found = readProblem(message);
    if (!found) return message;
    const values = Object.entries(found.values).map(([name, value]) => [
      name,
      typeof value === 'number' ? numbers.number(value) : value,
    ]);
    return t(`problems.${found.code}`, { replace: Object.fromEntries(values) });
  }

  /** Words a stored Failure, or anything that a call rejects with. */
  function failure(error: unknown): string {
    const { code, message, fields } = failureSchema.safeParse(error).data ?? failureOf(error);
    switch (code) {
      case 'invalid_input':
        return problem(Object.values(fields ?? {})[0] ?? message);
      case 'invalid_file':
      case 'invalid_state':
      case 'too_large':
        return problem(message);
      default:
        return t(`common.failures.${code}`);
    }
  }

  return {
    locale,
    failure,
    ...numbers,
    ...calendarFormats(locale, t, timeZone),
    ...nameFormats(t),
    problem,
  };
}

export type Formats = ReturnType<typeof createFormats>;
