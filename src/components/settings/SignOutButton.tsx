import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { useSignOut } from '../../hooks/useSignOut';
import { Button } from '../ui/Button';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { attempt } = useAttempt();
  return (
    <Button
      variant="quiet"
      color="danger"
      icon="log-out-outline"
      label={t('settings.signOut')}
      onPress={() => attempt(signOut)}
    />
  );
}
