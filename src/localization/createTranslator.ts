import type { i18n as I18n, TFunction } from 'i18next';
import type { Language } from '../../domain/accounts/user';

/** Returns `t` for one language. A text without options is resolved once, since most have none. */
export function createTranslator(i18n: I18n, language: Language): TFunction {
  const textsByKey = new Map<unknown, unknown>();
  return new Proxy(i18n.getFixedT(language), {
    apply(translate, receiver, args: unknown[]) {
      if (args.length > 1) return Reflect.apply(translate, receiver, args);
      const [key] = args;
      if (!textsByKey.has(key)) textsByKey.set(key, Reflect.apply(translate, receiver, args));
      return textsByKey.get(key);
    },
  });
}
