import type { TFunction } from 'i18next';
import { readProblem } from '../../../domain/problems';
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

  return { ...numbers, ...calendarFormats(locale, t, timeZone), ...nameFormats(t), problem };
}

export type Formats = ReturnType<typeof createFormats>;
