import { registrationSchema } from '../../../domain/accounts/credentials';
import { AuthForm } from '../../components/auth/AuthForm';
import { AuthPage } from '../../components/auth/AuthPage';
import { BackToSignIn } from '../../components/auth/BackToSignIn';
import { leadsTo, useCredentialFields } from '../../components/auth/useCredentialFields';
import { FormTextField } from '../../components/ui/fields/FormFields';
import { useTranslation } from '../../context/TranslationProvider';
import { useAccount } from '../../hooks/useAccount';
import { useServerForm } from '../../hooks/useServerForm';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const BLANK = { name: '', email: '', password: '' };

export function SignUpScreen() {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { register } = useAccount();
  const form = useServerForm(registrationSchema, BLANK, async (registration) => {
    await register(registration);
    open('Verify', { email: registration.email });
  });
  const { control } = form;
  const fields = useCredentialFields(form.submit);

  return (
    <AuthPage>
      <AuthForm
        icon="person-add-outline"
        title={t('navigation.routes.SignUp')}
        intro={t('auth.signUp.intro')}
        form={form}
        submitLabel={t('auth.signUp.submit')}
      >
        <FormTextField control={control} name="name" {...fields.name} {...leadsTo(form, 'email')} />
        <FormTextField
          control={control}
          name="email"
          {...fields.email}
          {...leadsTo(form, 'password')}
        />
        <FormTextField control={control} name="password" {...fields.newPassword} />
      </AuthForm>
      <BackToSignIn />
    </AuthPage>
  );
}
