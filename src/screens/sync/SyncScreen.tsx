import { Screen } from '../../components/primitives/Screen';
import { HeldWorkCard } from '../../components/sync/HeldWorkCard';
import { LeftWorkCards } from '../../components/sync/LeftWorkCards';
import { OwnBacklog } from '../../components/sync/OwnBacklog';
import { SyncSummary } from '../../components/sync/SyncSummary';
import { UnreadableNotice } from '../../components/sync/UnreadableNotice';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTranslation } from '../../context/TranslationProvider';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SyncScreen({ navigation }: RootScreenProps<'Sync'>) {
  const { t } = useTranslation();
  const { goHome } = useAppNavigation();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : goHome());
  return (
    <Screen
      width="reading"
      header={<ScreenHeader title={t('navigation.routes.Sync')} onBack={goBack} />}
    >
      <SyncSummary />
      <UnreadableNotice />
      <OwnBacklog />
      <LeftWorkCards />
      <HeldWorkCard />
    </Screen>
  );
}
