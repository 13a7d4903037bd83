import type { i18n as I18n } from 'i18next';
import type { Language } from '../../domain/accounts/user';
import { loadSpanish } from './loadSpanish';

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

/** English is always loaded, so only Spanish can be missing. */
export async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle('es', 'translation', addManyForms(await loadSpanish()));
}
