import type { i18n as I18n } from 'i18next';
import type { Language } from '../../domain/accounts/user';

interface TextTree {
  [key: string]: string | TextTree;
}

/** CLDR puts whole millions in the Spanish plural category "many". In digits it reads as "other". */
function addManyForms(texts: TextTree): TextTree {
  const result: TextTree = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}

/**
 * English is always loaded. Spanish is part of the native bundles; on the web it is a separate
 * chunk, which the service worker precaches.
 */
export async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  const { spanish } = await import('./spanish');
  i18n.addResourceBundle('es', 'translation', addManyForms(spanish));
}
