import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function LabelsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader icon="qr-code-outline" title={t('navigation.routes.Labels')} />}
    />
  );
}
