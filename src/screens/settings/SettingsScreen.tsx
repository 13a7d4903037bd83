import { ProfileSection } from '../../components/settings/profile/ProfileSection';
import { sectionsFor } from '../../components/settings/sections';
import { SettingsMenu } from '../../components/settings/SettingsMenu';
import { SplitView } from '../../components/ui/SplitView';
import { useLayout } from '../../hooks/useLayout';
import { useUser } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/routes';

/** A link to a section that the role may not open shows Settings without it. */
export function SettingsScreen({ route }: TabScreenProps<'Settings'>) {
  const { isWide } = useLayout();
  const sections = sectionsFor(useUser());
  const open = sections.find(({ key }) => key === route.params?.section);

  return (
    <SplitView
      list={<SettingsMenu sections={sections} openKey={isWide ? (open?.key ?? 'profile') : null} />}
      detail={open && <open.Section />}
      invitation={<ProfileSection />}
    />
  );
}
