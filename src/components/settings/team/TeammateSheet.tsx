import { profileSchema, roleSchema, type Teammate } from '../../../../domain/accounts/user';
import { can } from '../../../../domain/permissions';
import { useConfirm } from '../../../context/DialogProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useChangeTeammate } from '../../../hooks/useAdmin';
import { useServerForm } from '../../../hooks/useServerForm';
import { useUser } from '../../../hooks/useSession';
import { useComingJobsText } from '../../dispatch/people/useComingJobsText';
import { Field } from '../../ui/fields/Field';
import { FormRadioGroup, FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { DeviceList } from '../security/DeviceList';
import { StandingButton } from '../StandingButton';
import { useRoleField } from './useRoleField';

const formSchema = profileSchema.extend({ role: roleSchema });

export function TeammateSheet({ person, onClose }: { person: Teammate; onClose(): void }) {
  const { t } = useTranslation();
  const { id, name, email, role, active, signsIn } = person;
  const isSelf = useUser().id === id;
  const change = useChangeTeammate();
  const roleField = useRoleField();
  const confirm = useConfirm();
  const comingJobsText = useComingJobsText();
  const form = useServerForm(formSchema, { name, role }, async (edited) => {
    const isSelfDemotion = isSelf && edited.role !== role;
    const jobsText = can(edited, 'joinCrew') ? '' : await comingJobsText(person);
    const title = isSelfDemotion
      ? t('settings.team.stepDownTitle')
      : t('dispatch.leavesCrews', { name });
    const message = isSelfDemotion
      ? `${t('settings.team.stepDownMessage')}\n\n${jobsText}`.trim()
      : jobsText;
    if (message && !(await confirm({ title, message, confirmLabel: t('common.actions.save') })))
      return;
    // Mending a name must not hand back a role that another admin has just taken away.
    await change(id, edited.role === role ? { name: edited.name } : edited);
    onClose();
  });

  return (
    <FormSheet
      icon="person-outline"
      title={name}
      caption={email ?? undefined}
      form={form}
      otherAction={
        <StandingButton
          active={active}
          scheduled={person}
          label={t(active ? 'settings.team.deactivate' : 'settings.team.reactivate')}
          question={{
            title: t('settings.team.deactivateTitle', { name }),
            message: t('settings.team.deactivateMessage'),
          }}
          doneMessage={t(active ? 'settings.team.wasDeactivated' : 'settings.team.wasReactivated', {
            name,
          })}
          onChange={(next) => change(id, { active: next })}
          onDone={onClose}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('settings.team.name')}
        autoCapitalize="words"
      />
      {signsIn && <FormRadioGroup control={form.control} name="role" {...roleField} />}
      {signsIn && active && (
        <Field label={t('settings.security.devices')} hint={t('settings.team.lostDevice')}>
          <DeviceList userId={id} />
        </Field>
      )}
    </FormSheet>
  );
}
