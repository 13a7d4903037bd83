import { profileSchema } from '../../../../domain/accounts/user';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useUser } from '../../../hooks/useSession';
import { useSettingsForm } from '../../../hooks/useSettingsForm';
import { useCredentialFields } from '../../auth/useCredentialFields';
import { Avatar } from '../../ui/Avatar';
import { FormTextField } from '../../ui/fields/FormFields';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';
import { SaveBar } from '../SaveBar';
import { SectionPage } from '../SectionPage';
import { AppearanceCard } from './AppearanceCard';

export function ProfileSection() {
  const { t } = useTranslation();
  const { name, email, role } = useUser();
  const form = useSettingsForm('profile', profileSchema, { name }, useAccount().changeProfile);
  const fields = useCredentialFields(form.submit);

  return (
    <SectionPage title={t('settings.profile.title')} footer={form.dirty && <SaveBar form={form} />}>
      <SectionCard icon="person-outline" title={t('settings.profile.details')}>
        <RowGroup>
          <ListRow
            leading={<Avatar solid name={name} size={40} />}
            title={name}
            caption={email}
            trailing={<Pill label={t(`common.roles.${role}`)} />}
          />
        </RowGroup>
        <FormTextField control={form.control} name="name" {...fields.name} />
      </SectionCard>
      <AppearanceCard />
    </SectionPage>
  );
}
