import type { TFunction } from 'i18next';

/** The first letters of the first and the last word. */
export function initials(name: string): string {
  const [first = '', ...others] = name.normalize().trim().split(/\s+/);
  return [first, ...others.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

// Hermes has no Intl.ListFormat.
export const nameFormats = (t: TFunction) => ({
  /** "Marcus, Luis and Jo", or past `max`, "Marcus, Luis and 3 more". */
  list(names: readonly string[], max = names.length): string {
    const parts = names.slice(0, max);
    if (names.length > max) parts.push(t('common.list.more', { number: names.length - max }));
    const last = parts.pop() ?? '';
    return parts.length === 0 ? last : t('common.list.pair', { first: parts.join(', '), last });
  },
});
