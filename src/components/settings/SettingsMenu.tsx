import { useTranslation } from '../../context/TranslationProvider';
import { useCompany } from '../../hooks/useCompany';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Screen } from '../primitives/Screen';
import { SyncLinkRow } from '../sync/SyncLinkRow';
import { GroupLabel } from '../ui/GroupLabel';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import type { SettingsSection } from './sections';
import { SignOutButton } from './SignOutButton';

interface SettingsMenuProps {
  sections: readonly SettingsSection[];
  openKey: string | null;
}

export function SettingsMenu({ sections, openKey }: SettingsMenuProps) {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const company = useCompany().data;
  const ofCompany = sections.filter(({ needs }) => needs);

  function rowFor({ key, icon, words }: SettingsSection) {
    const [title, caption] = words(t);
    return (
      <ListRow
        key={key}
        {...{ icon, title, caption }}
        selected={key === openKey}
        onPress={() => openTab('Settings', { section: key })}
      />
    );
  }

  return (
    <Screen
      width="reading"
      header={
        <ScreenHeader
          icon="settings-outline"
          title={t('navigation.routes.Settings')}
          caption={company?.name}
        />
      }
    >
      <GroupLabel title={t('settings.groups.you')} />
      <RowGroup>
        {sections.filter(({ needs }) => !needs).map(rowFor)}
        <SyncLinkRow />
      </RowGroup>
      {ofCompany.length > 0 && (
        <>
          <GroupLabel title={t('settings.groups.company')} />
          <RowGroup>{ofCompany.map(rowFor)}</RowGroup>
        </>
      )}
      <SignOutButton />
    </Screen>
  );
}
