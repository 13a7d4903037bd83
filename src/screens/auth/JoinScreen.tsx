import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function JoinScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader icon="key-outline" title={t('navigation.routes.Join')} />} />
  );
}
