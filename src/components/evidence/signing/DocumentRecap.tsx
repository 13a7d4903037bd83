import { hasDamage } from '../../../../domain/field/condition';
import { workOf, type WorkItem } from '../../../../domain/field/work';
import { agreedTotal, chargesFor } from '../../../../domain/paperwork/charges';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { FactStrip } from '../../ui/FactStrip';
import { SectionCard } from '../../ui/SectionCard';
import type { PhaseProps } from '../PhaseProps';

/** What the lead tells the customer before handing the document over. */
export function DocumentRecap({ job, phase }: PhaseProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, record } = workOf(job, phase);
  const count = (test: (item: WorkItem) => unknown) => format.number(items.filter(test).length);
  const price = record.hours
    ? { label: t('evidence.charges.total'), dollars: chargesFor(job, record.hours.actual).total }
    : { label: t('evidence.recap.estimate'), dollars: agreedTotal(job) };

  return (
    <SectionCard icon="document-text-outline" title={t(`evidence.documents.${phase}`)}>
      <FactStrip
        facts={[
          { label: t(`evidence.recap.${phase}.scanned`), value: count((item) => item.scanned) },
          { label: t(`evidence.recap.${phase}.absent`), value: count((item) => item.absentReason) },
          {
            label: t(`evidence.recap.${phase}.damaged`),
            value: count((item) => hasDamage(item.condition)),
          },
          { label: price.label, value: format.money(price.dollars) },
        ]}
      />
    </SectionCard>
  );
}
