import { forgotSchema } from '../../../domain/accounts/credentials';
import { AuthForm } from '../../components/auth/AuthForm';
import { AuthPage } from '../../components/auth/AuthPage';
import { BackToSignIn } from '../../components/auth/BackToSignIn';
import { useCredentialFields } from '../../components/auth/useCredentialFields';
import { FormTextField } from '../../components/ui/fields/FormFields';
import { useTranslation } from '../../context/TranslationProvider';
import { useAccount } from '../../hooks/useAccount';
import { useServerForm } from '../../hooks/useServerForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ForgotScreen({ route }: RootScreenProps<'Forgot'>) {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { askForReset } = useAccount();
  const start = { email: route.params?.email ?? '' };
  const form = useServerForm(forgotSchema, start, async ({ email }) => {
    await askForReset(email);
    open('Reset', { email });
  });
  const fields = useCredentialFields(form.submit);

  return (
    <AuthPage>
      <AuthForm
        icon="help-buoy-outline"
        title={t('navigation.routes.Forgot')}
        intro={t('auth.forgot.intro')}
        form={form}
        submitLabel={t('auth.forgot.submit')}
      >
        <FormTextField control={form.control} name="email" {...fields.email} />
      </AuthForm>
      <BackToSignIn />
    </AuthPage>
  );
}
