import { Screen } from '../components/primitives/Screen';
import { Logo } from '../components/ui/Logo';
import { NotFoundState } from '../components/ui/states/ErrorState';
import { useTranslation } from '../context/TranslationProvider';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const { goHome } = useAppNavigation();
  return (
    <Screen header={<Logo />}>
      <NotFoundState action={{ label: t('navigation.home'), onPress: goHome }} />
    </Screen>
  );
}
