import type { i18n as I18n, TFunction } from 'i18next';
import type { Language } from '../../domain/accounts/user';

const MAX_CACHED_TEXTS = 5_000;

/** Returns `t` for one language. It is memoized, since a render mostly repeats the last one's texts. */
export function createTranslator(i18n: I18n, language: Language): TFunction {
  const cache = new Map<string, unknown>();
  return new Proxy(i18n.getFixedT(language), {
    apply(translate, receiver, args) {
      const cacheKey = JSON.stringify(args);
      if (!cache.has(cacheKey)) {
        if (cache.size === MAX_CACHED_TEXTS) cache.clear();
        cache.set(cacheKey, Reflect.apply(translate, receiver, args));
      }
      return cache.get(cacheKey);
    },
  });
}
