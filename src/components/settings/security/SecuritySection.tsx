import { useTranslation } from '../../../context/TranslationProvider';
import { useDeviceSessions } from '../../../hooks/useDeviceSessions';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';
import { useUser } from '../../../hooks/useSession';
import { Caption } from '../../primitives/Text';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';
import { SectionPage } from '../SectionPage';
import { DeviceList } from './DeviceList';
import { PasswordSheet } from './PasswordSheet';

export function SecuritySection() {
  const { t } = useTranslation();
  const { id } = useUser();
  const changing = useDisclosure();
  useRefreshOnReturn(useDeviceSessions(id));

  return (
    <SectionPage title={t('settings.security.title')}>
      <SectionCard icon="lock-closed-outline" title={t('auth.fields.password')}>
        <RowGroup>
          <ListRow
            title={t('settings.security.changePassword')}
            caption={t('settings.security.changeHint')}
            onPress={changing.open}
          />
        </RowGroup>
      </SectionCard>
      <SectionCard icon="tablet-landscape-outline" title={t('settings.security.devices')}>
        <DeviceList userId={id} />
        <Caption>{t('settings.security.devicesHint')}</Caption>
      </SectionCard>
      {changing.isOpen && <PasswordSheet onClose={changing.close} />}
    </SectionPage>
  );
}
