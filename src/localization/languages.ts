import { LANGUAGES, type Language } from '../../domain/accounts/user';

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

/** The app's language for a device's tag, such as es-MX. */
export const languageFor = (tag: string): Language =>
  LANGUAGES.find((language) => tag.split(/[-_]/)[0] === language) ?? 'en';

/** Options of `t` for a preset value that is printed, since documents are in English. */
export const FOR_PRINT = { lng: 'en' } as const;
