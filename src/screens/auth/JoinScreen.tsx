import { joiningSchema } from '../../../domain/accounts/credentials';
import { AuthForm } from '../../components/auth/AuthForm';
import { AuthPage } from '../../components/auth/AuthPage';
import { BackToSignIn } from '../../components/auth/BackToSignIn';
import { leadsTo, useCredentialFields } from '../../components/auth/useCredentialFields';
import { FormTextField } from '../../components/ui/fields/FormFields';
import { useTranslation } from '../../context/TranslationProvider';
import { useAccount } from '../../hooks/useAccount';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';

export function JoinScreen({ route }: RootScreenProps<'Join'>) {
  const { t } = useTranslation();
  const { status, user } = useSession();
  const self = status === 'noCompany' ? user : null;
  const { email = self?.email ?? '', code = '' } = route.params ?? {};
  const start = { email, code, name: self?.name ?? '', password: '' };
  const form = useServerForm(joiningSchema, start, useAccount().join);
  const { control } = form;
  const fields = useCredentialFields(form.submit);

  return (
    <AuthPage>
      <AuthForm
        icon="key-outline"
        title={t('navigation.routes.Join')}
        intro={t('auth.join.intro')}
        form={form}
        submitLabel={t('auth.join.submit')}
      >
        <FormTextField
          control={control}
          name="email"
          {...fields.email}
          {...leadsTo(form, 'code')}
        />
        <FormTextField control={control} name="code" {...fields.code} {...leadsTo(form, 'name')} />
        <FormTextField
          control={control}
          name="name"
          autoFocus={code !== ''}
          {...fields.name}
          {...leadsTo(form, 'password')}
        />
        <FormTextField control={control} name="password" {...fields.newPassword} />
      </AuthForm>
      <BackToSignIn />
    </AuthPage>
  );
}
