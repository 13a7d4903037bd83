import { expect, test } from 'vitest';
import { createI18n } from '../../src/localization/createI18n';
import { createTranslator } from '../../src/localization/createTranslator';
import { FOR_PRINT } from '../../src/localization/languages';
import { loadLanguage } from '../../src/localization/loadLanguage';

test('a cached text is not reused for other values', () => {
  const t = createTranslator(createI18n(), 'en');
  const texts = [1, 2, 1].map((count) => t('customers.jobCount', { count }));
  expect(texts).toEqual(['1 job', '2 jobs', '1 job']);
});

test('a Spanish translator gives a printed text in English', async () => {
  const i18n = createI18n();
  await loadLanguage(i18n, 'es');
  const t = createTranslator(i18n, 'es');
  const key = 'estimates.fees.usual.stairs';
  expect([t(key), t(key, FOR_PRINT)]).toEqual(['Escaleras', 'Stairs']);
});
