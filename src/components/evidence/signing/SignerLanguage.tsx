import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import type { Signer } from '../../../../domain/field/entry';
import { FOR_PRINT } from '../../../localization/languages';

/** The app's language is the crew lead's, so the customer gets the document's language. */
export function SignerLanguage({ signer, children }: PropsWithChildren<{ signer: Signer }>) {
  const { i18n } = useTranslation();
  const signerI18n = useMemo(
    () => (signer === 'customer' ? i18n.cloneInstance(FOR_PRINT) : i18n),
    [i18n, signer],
  );
  return <I18nextProvider i18n={signerI18n}>{children}</I18nextProvider>;
}
