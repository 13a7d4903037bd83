import { formatPhone } from '../../../domain/customers/phone';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import type { Hit } from '../../hooks/useSearchEverywhere';
import { Caption } from '../primitives/Text';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

const joined = (...facts: string[]) => facts.join(' · ');

export function HitRow({
  hit: { subject, record },
  ...row
}: { hit: Hit } & Omit<ListRowProps, 'title'>) {
  const { t } = useTranslation();
  const format = useFormat();
  if (subject === 'customer') {
    return (
      <ListRow
        {...row}
        leading={<Avatar name={record.name} />}
        title={record.name}
        caption={formatPhone(record.phone)}
        trailing={<Caption>{t('customers.jobCount', { count: record.jobCount })}</Caption>}
      />
    );
  }
  return (
    <ListRow
      {...row}
      leading={
        <IconTile
          tone="neutral"
          icon={subject === 'job' ? 'briefcase-outline' : 'calculator-outline'}
        />
      }
      title={record.customerName}
      caption={
        subject === 'job'
          ? joined(`#${record.number}`, format.day(record.date))
          : joined(format.money(record.total), format.day(record.moveDate))
      }
      trailing={<StatusPill status={record.status} />}
    />
  );
}
