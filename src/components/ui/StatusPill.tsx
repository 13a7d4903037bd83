import { statusLooks, type Status } from '../../constants/statusLooks';
import { useTranslation } from '../../context/TranslationProvider';
import { Pill } from './Pill';

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.status.${status}`)} {...statusLooks[status]} />;
}
