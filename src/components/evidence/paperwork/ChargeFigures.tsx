import type { Job } from '../../../../domain/jobs/job';
import { agreedTotal, ceilingAtDelivery, chargesFor } from '../../../../domain/paperwork/charges';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Text } from '../../primitives/Text';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

/** The estimate and, once there are `hours` worked, what they come to. */
export function ChargeFigures({ job, hours }: { job: Job; hours?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { quote } = job;
  const charges = hours === undefined ? undefined : chargesFor(job, hours);
  const atRate = (worked: number) =>
    t('evidence.charges.atRate', {
      hours: format.hours(worked),
      rate: format.money(quote.hourlyRate),
    });
  const amount = (dollars: number, variant: 'subtitle' | 'figure' = 'subtitle') => (
    <Text variant={variant} tabular>
      {format.money(dollars)}
    </Text>
  );

  return (
    <RowGroup>
      <ListRow
        title={t(quote.binding ? 'evidence.charges.binding' : 'evidence.charges.nonBinding')}
        caption={
          agreedTotal(job) === quote.total
            ? atRate(quote.hours)
            : t('evidence.charges.revised', { was: format.money(quote.total) })
        }
        trailing={amount(agreedTotal(job))}
      />
      {charges && (
        <ListRow
          title={t('evidence.charges.total')}
          caption={quote.binding ? t('evidence.charges.keepsPrice') : atRate(hours ?? quote.hours)}
          trailing={amount(charges.total, 'figure')}
        />
      )}
      {job.moveType === 'interstate' && (
        <ListRow
          title={t('evidence.charges.atTheDoor')}
          caption={t('evidence.charges.restLater')}
          trailing={amount(charges?.atTheDoor ?? ceilingAtDelivery(job))}
        />
      )}
    </RowGroup>
  );
}
