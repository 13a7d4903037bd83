import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppSlots } from '../../context/AppSlots';

export function SignInScreen() {
  const { t } = useTranslation();
  const { SignInAside } = useAppSlots();
  return (
    <Screen header={<ScreenHeader icon="log-in-outline" title={t('navigation.routes.SignIn')} />}>
      {SignInAside && <SignInAside />}
    </Screen>
  );
}
