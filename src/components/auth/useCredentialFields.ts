import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from '../../../domain/accounts/credentials';
import { useTranslation } from '../../context/TranslationProvider';
import type { TextFieldProps } from '../ui/fields/TextField';

/** The label, keypad and autofill of each field that the account forms share. Enter submits. */
export function useCredentialFields(onSubmitEditing: () => void) {
  const { t } = useTranslation();
  const submits = {
    enterKeyHint: 'go',
    onSubmitEditing,
    // A phone puts its keyboard away to show the outcome. A browser keeps the focus for another try.
    submitBehavior: 'blurAndSubmit',
    blurOnSubmit: false,
  } as const;
  const secret = {
    ...submits,
    label: t('auth.fields.password'),
    icon: 'lock-closed-outline',
    password: true,
  } as const;

  return {
    name: {
      ...submits,
      label: t('auth.fields.name'),
      icon: 'person-outline',
      autoComplete: 'name',
      autoCapitalize: 'words',
    },
    email: {
      ...submits,
      label: t('auth.fields.email'),
      icon: 'mail-outline',
      inputMode: 'email',
      autoComplete: 'username',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
    code: {
      ...submits,
      label: t('auth.fields.code'),
      hint: t('auth.fields.codeHint', { length: CODE_LENGTH }),
      icon: 'keypad-outline',
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
    },
    password: { ...secret, autoComplete: 'current-password' },
    newPassword: {
      ...secret,
      hint: t('auth.fields.passwordHint', { min: MIN_PASSWORD_LENGTH }),
      autoComplete: 'new-password',
    },
  } as const satisfies Record<string, TextFieldProps>;
}

/** For a field that is not the last: Enter moves on, and the keyboard stays up. */
export const leadsTo = <Name>({ form }: { form: { setFocus(name: Name): void } }, next: Name) =>
  ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  }) as const;
