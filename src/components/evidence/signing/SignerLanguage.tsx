import type { PropsWithChildren } from 'react';
import type { Signer } from '../../../../domain/field/entry';
import { TranslationProvider, useTranslation } from '../../../context/TranslationProvider';
import { FOR_PRINT } from '../../../localization/languages';

/** The app's language is the crew lead's, so the customer gets the document's language. */
export function SignerLanguage({ signer, children }: PropsWithChildren<{ signer: Signer }>) {
  const { i18n } = useTranslation();
  const fixedLanguage = signer === 'customer' ? FOR_PRINT.lng : undefined;
  return (
    <TranslationProvider i18n={i18n} fixedLanguage={fixedLanguage}>
      {children}
    </TranslationProvider>
  );
}
