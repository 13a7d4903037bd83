import { useTranslation } from 'react-i18next';
import { statusLooks, type Status } from '../../constants/statusLooks';
import { Pill } from './Pill';

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.status.${status}`)} {...statusLooks[status]} />;
}
