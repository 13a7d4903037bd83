import { resetSchema } from '../../../domain/accounts/credentials';
import { AuthForm } from '../../components/auth/AuthForm';
import { AuthPage } from '../../components/auth/AuthPage';
import { BackToSignIn } from '../../components/auth/BackToSignIn';
import { leadsTo, useCredentialFields } from '../../components/auth/useCredentialFields';
import { FormTextField } from '../../components/ui/fields/FormFields';
import { useTranslation } from '../../context/TranslationProvider';
import { useAccount } from '../../hooks/useAccount';
import { useAttempt } from '../../hooks/useAttempt';
import { useServerForm } from '../../hooks/useServerForm';
import type { RootScreenProps } from '../../navigation/routes';

export function ResetScreen({ route }: RootScreenProps<'Reset'>) {
  const { t } = useTranslation();
  const { askForReset, reset } = useAccount();
  const { busy, attempt } = useAttempt();
  const { email = '', code = '' } = route.params ?? {};
  const resetting = useServerForm(resetSchema, { email, code, password: '' }, reset);
  const { control, form } = resetting;
  const fields = useCredentialFields(resetting.submit);

  async function resend() {
    if (!(await form.trigger('email'))) return;
    await attempt(() => askForReset(form.getValues('email')), t('auth.resend.done'));
  }

  return (
    <AuthPage>
      <AuthForm
        icon="lock-open-outline"
        title={t('navigation.routes.Reset')}
        intro={t(code ? 'auth.reset.introWithCode' : 'auth.reset.intro')}
        form={resetting}
        submitLabel={t('auth.reset.submit')}
        link={{ label: t('auth.resend.action'), busy, onPress: resend }}
      >
        <FormTextField
          control={control}
          name="email"
          {...fields.email}
          {...leadsTo(resetting, 'code')}
        />
        <FormTextField
          control={control}
          name="code"
          {...fields.code}
          {...leadsTo(resetting, 'password')}
        />
        <FormTextField
          control={control}
          name="password"
          autoFocus={code !== ''}
          {...fields.newPassword}
          label={t('auth.fields.newPassword')}
        />
      </AuthForm>
      <BackToSignIn />
    </AuthPage>
  );
}
