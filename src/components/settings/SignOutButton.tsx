import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useSession } from '../../hooks/useSession';
import { Button } from '../ui/Button';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { busy, attempt } = useAttempt();
  return (
    <Button
      variant="quiet"
      color="danger"
      icon="log-out-outline"
      label={t('settings.signOut')}
      busy={busy}
      onPress={() => attempt(signOut)}
    />
  );
}
