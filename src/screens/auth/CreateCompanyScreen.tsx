import { newCompanySchema } from '../../../domain/accounts/company';
import { AuthForm } from '../../components/auth/AuthForm';
import { AuthPage } from '../../components/auth/AuthPage';
import { useTimeZoneField } from '../../components/auth/useTimeZoneField';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/fields/FormFields';
import { FormSelect } from '../../components/ui/fields/FormSelect';
import { useDevice } from '../../context/DeviceProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAccount } from '../../hooks/useAccount';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function CreateCompanyScreen() {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { signOut } = useSession();
  const start = { name: '', timeZone: useDevice().timeZone() };
  const form = useServerForm(newCompanySchema, start, useAccount().createCompany);
  const timeZoneField = useTimeZoneField();

  return (
    <AuthPage>
      <AuthForm
        icon="business-outline"
        title={t('navigation.routes.CreateCompany')}
        intro={t('auth.company.intro')}
        form={form}
        submitLabel={t('auth.company.submit')}
        link={{ label: t('auth.company.invited'), onPress: () => open('Join') }}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth.company.name')}
          autoComplete="organization"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
        <FormSelect control={form.control} name="timeZone" {...timeZoneField} />
      </AuthForm>
      <Button
        variant="plain"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={signOut}
      />
    </AuthPage>
  );
}
