import { passwordChangeSchema } from '../../../../domain/accounts/credentials';
import { useToast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useChangePassword } from '../../../hooks/useAccount';
import { useServerForm } from '../../../hooks/useServerForm';
import { leadsTo, useCredentialFields } from '../../auth/useCredentialFields';
import { FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';

const BLANK = { currentPassword: '', password: '' };

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const changePassword = useChangePassword();
  const form = useServerForm(passwordChangeSchema, BLANK, async (change) => {
    await changePassword(change);
    toast.show({ tone: 'success', message: t('settings.security.changed') });
    onClose();
  });
  const fields = useCredentialFields(form.submit);

  return (
    <FormSheet
      icon="lock-closed-outline"
      title={t('settings.security.changePassword')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        autoFocus
        {...fields.password}
        {...leadsTo(form, 'password')}
        label={t('settings.security.currentPassword')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...fields.newPassword}
        label={t('auth.fields.newPassword')}
      />
    </FormSheet>
  );
}
