import { AuthPage } from '../../components/auth/AuthPage';
import { ServerGate } from '../../components/auth/ServerGate';
import { SignInForm } from '../../components/auth/SignInForm';
import { WaysToJoin } from '../../components/auth/WaysToJoin';
import { WorkUnderWay } from '../../components/auth/WorkUnderWay';
import { Notice } from '../../components/ui/Notice';
import { useAppSlots } from '../../context/AppSlots';
import { useTranslation } from '../../context/TranslationProvider';
import { useSession } from '../../hooks/useSession';

export function SignInScreen() {
  const { t } = useTranslation();
  const { SignInAside } = useAppSlots();
  const { status } = useSession();

  return (
    <ServerGate>
      {(serverButton) => (
        <AuthPage>
          {status === 'expired' && <Notice tone="warning" message={t('auth.signIn.expired')} />}
          <WorkUnderWay />
          <SignInForm />
          {SignInAside && <SignInAside />}
          <WaysToJoin />
          {serverButton}
        </AuthPage>
      )}
    </ServerGate>
  );
}
