import { useMemo } from 'react';
import type { Job } from '../../../../domain/jobs/job';
import { ladingFormSchema } from '../../../../domain/paperwork/ladingForm';
import { copyAddress } from '../../../../domain/paperwork/signedDocument';
import { useTranslation } from '../../../context/TranslationProvider';
import { ScrollArea } from '../../primitives/ScrollArea';
import { SectionCard } from '../../ui/SectionCard';
import { VoidsSignatures } from '../VoidsSignatures';
import { Exceptions } from './Exceptions';
import { HoursCard } from './HoursCard';
import { EMAIL_INPUT } from './ladingSections';
import { PaperField } from './PaperField';
import { usePaperForm } from './usePaperForm';

const RULES = ladingFormSchema.pick({ customerEmail: true, customerRemarks: true }).shape;

export function ReceiptForm({ job, onDamage }: { job: Job; onDamage: () => void }) {
  const { t } = useTranslation();
  const customerEmail = copyAddress(job, 'pickup') ?? '';
  const prefilled = useMemo(() => ({ customerEmail, customerRemarks: '' }), [customerEmail]);
  const form = usePaperForm({ job, phase: 'delivery' }, RULES, prefilled);
  return (
    <ScrollArea>
      <VoidsSignatures job={job} phase="delivery" />
      <HoursCard job={job} />
      <SectionCard
        icon="alert-circle-outline"
        title={t('evidence.receipt.exceptions')}
        action={{ label: t('evidence.receipt.recordDamage'), onPress: onDamage }}
      >
        <Exceptions job={job} />
      </SectionCard>
      <SectionCard icon="person-outline" title={t('evidence.paperwork.askCustomer')}>
        <PaperField
          form={form}
          name="customerRemarks"
          multiline
          label={t('evidence.receipt.remarks')}
          hint={t('evidence.paperwork.remarksHelp')}
        />
        <PaperField
          form={form}
          name="customerEmail"
          label={t('evidence.fields.customerEmail')}
          {...EMAIL_INPUT}
        />
      </SectionCard>
    </ScrollArea>
  );
}
