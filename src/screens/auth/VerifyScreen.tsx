import { loginSchema, mailedCodeSchema } from '../../../domain/accounts/credentials';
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
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRegistration } from '../../store/registration';

const proofSchema = mailedCodeSchema.extend(loginSchema.shape);

/** Someone who comes by the link gives their password again, so that they confirm no stranger's. */
export function VerifyScreen({ route }: RootScreenProps<'Verify'>) {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { register, verify } = useAccount();
  const { busy, attempt } = useAttempt();
  const { email = '', code = '' } = route.params ?? {};
  const own = useRegistration(({ pending }) => (pending?.email === email ? pending : null));
  const form = useServerForm(proofSchema, { email, code, password: own?.password ?? '' }, verify);
  const { control } = form;
  const fields = useCredentialFields(form.submit);

  return (
    <AuthPage>
      <AuthForm
        icon="mail-unread-outline"
        title={t('navigation.routes.Verify')}
        intro={own ? t('auth.verify.sentTo', { email }) : t('auth.verify.intro')}
        form={form}
        submitLabel={t('auth.verify.submit')}
        link={
          own
            ? {
                label: t('auth.resend.action'),
                busy,
                onPress: () => attempt(() => register(own), t('auth.resend.done')),
              }
            : { label: t('auth.verify.startOver'), onPress: () => open('SignUp') }
        }
      >
        {!own && (
          <FormTextField
            control={control}
            name="email"
            {...fields.email}
            {...leadsTo(form, 'code')}
          />
        )}
        <FormTextField control={control} name="code" autoFocus={own !== null} {...fields.code} />
        {!own && (
          <FormTextField
            control={control}
            name="password"
            autoFocus={code !== ''}
            {...fields.password}
          />
        )}
      </AuthForm>
      <BackToSignIn />
    </AuthPage>
  );
}
