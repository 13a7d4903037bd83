import { useTranslation } from 'react-i18next';
import { loginSchema } from '../../../domain/accounts/credentials';
import { AuthForm } from '../../components/auth/AuthForm';
import { AuthPage } from '../../components/auth/AuthPage';
import { leadsTo, useCredentialFields } from '../../components/auth/useCredentialFields';
import { WaysToJoin } from '../../components/auth/WaysToJoin';
import { WorkUnderWay } from '../../components/auth/WorkUnderWay';
import { FormTextField } from '../../components/ui/fields/FormFields';
import { Notice } from '../../components/ui/Notice';
import { useAppSlots } from '../../context/AppSlots';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SignInScreen() {
  const { t } = useTranslation();
  const { SignInAside } = useAppSlots();
  const { open } = useAppNavigation();
  const { status, user, signIn } = useSession();
  const login = useServerForm(loginSchema, { email: user?.email ?? '', password: '' }, signIn);
  const fields = useCredentialFields(login.submit);

  return (
    <AuthPage>
      {status === 'expired' && <Notice tone="warning" message={t('auth.signIn.expired')} />}
      <WorkUnderWay />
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
      <WaysToJoin />
      {SignInAside && <SignInAside />}
    </AuthPage>
  );
}
