import { inviteSchema } from '../../../../domain/accounts/credentials';
import { useToast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useInvite } from '../../../hooks/useAdmin';
import { useServerForm } from '../../../hooks/useServerForm';
import { useCredentialFields } from '../../auth/useCredentialFields';
import { FormRadioGroup, FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { useRoleField } from './useRoleField';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const invite = useInvite();
  const form = useServerForm(inviteSchema, { email: '', role: 'crew' }, async ({ email, role }) => {
    await invite({ email, role });
    toast.show({ tone: 'success', message: t('settings.team.invited', { email }) });
    onClose();
  });
  const fields = useCredentialFields(form.submit);
  const roleField = useRoleField();

  return (
    <FormSheet
      icon="person-add-outline"
      title={t('settings.team.inviteTitle')}
      form={form}
      submitLabel={t('settings.team.sendInvite')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        {...fields.email}
        autoFocus
        autoComplete="off"
        hint={t('settings.team.inviteHint')}
        // The role is still to be chosen.
        enterKeyHint="done"
        onSubmitEditing={undefined}
      />
      <FormRadioGroup control={form.control} name="role" {...roleField} />
    </FormSheet>
  );
}
