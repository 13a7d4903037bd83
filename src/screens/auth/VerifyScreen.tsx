import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function VerifyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader icon="mail-outline" title={t('navigation.routes.Verify')} />} />
  );
}
