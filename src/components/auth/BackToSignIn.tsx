import { useTranslation } from '../../context/TranslationProvider';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../ui/Button';

export function BackToSignIn() {
  const { t } = useTranslation();
  const isSignedIn = useSession().status === 'noCompany';
  return (
    <Button
      variant="plain"
      icon="chevron-back"
      label={t(isSignedIn ? 'common.actions.back' : 'auth.backToSignIn')}
      onPress={useAppNavigation().goHome}
    />
  );
}
