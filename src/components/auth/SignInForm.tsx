import { loginSchema } from '../../../domain/accounts/credentials';
import { useTranslation } from '../../context/TranslationProvider';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FormTextField } from '../ui/fields/FormFields';
import { AuthForm } from './AuthForm';
import { leadsTo, useCredentialFields } from './useCredentialFields';

export function SignInForm() {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { user, signIn } = useSession();
  const login = useServerForm(loginSchema, { email: user?.email ?? '', password: '' }, signIn);
  const fields = useCredentialFields(login.submit);

  return (
    <AuthForm
      icon="log-in-outline"
      title={t('navigation.routes.SignIn')}
      form={login}
      submitLabel={t('auth.signIn.submit')}
      link={{
        label: t('auth.signIn.forgot'),
        onPress: () => open('Forgot', { email: login.form.getValues('email') }),
      }}
    >
      <FormTextField
        control={login.control}
        name="email"
        {...fields.email}
        {...leadsTo(login, 'password')}
      />
      <FormTextField control={login.control} name="password" {...fields.password} />
    </AuthForm>
  );
}
