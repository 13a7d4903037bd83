import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/primitives/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function PickupScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader icon="cube-outline" title={t('navigation.routes.Pickup')} />} />
  );
}
