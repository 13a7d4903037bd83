import { useMemo } from 'react';
import {
  appliesTo,
  ladingFormSchema,
  prefilledLading,
  type LadingField,
} from '../../../../domain/paperwork/ladingForm';
import type { Sources } from '../../../../domain/paperwork/sources';
import { valuationOf } from '../../../../domain/paperwork/valuation';
import { useTranslation } from '../../../context/TranslationProvider';
import { useRecordFacts } from '../../../hooks/useRecordFacts';
import { Columns } from '../../primitives/Columns';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Button } from '../../ui/Button';
import { SectionCard } from '../../ui/SectionCard';
import { VoidsSignatures } from '../VoidsSignatures';
import { ChargeFigures } from './ChargeFigures';
import { INPUTS, LADING_SECTIONS } from './ladingSections';
import { PaperField } from './PaperField';
import { usePaperForm } from './usePaperForm';
import { ValuationChoice } from './ValuationChoice';

export function LadingForm({ sources, onChecked }: { sources: Sources; onChecked: () => void }) {
  const { t } = useTranslation();
  const { job } = sources;
  const record = useRecordFacts(job.id, 'pickup');
  const prefilled = useMemo(() => prefilledLading(sources), [sources]);
  const form = usePaperForm({ job, phase: 'pickup' }, ladingFormSchema.shape, prefilled);
  const field = (name: LadingField) => ({
    form,
    name,
    label: t(`evidence.fields.${name}`),
    ...INPUTS[name],
  });

  function row(names: readonly LadingField[]) {
    const shown = names.filter((name) => appliesTo(job.moveType, name));
    if (shown.length === 0) return null;
    return (
      <Columns key={names[0]}>
        {shown.map((name) => (
          <PaperField key={name} {...field(name)} />
        ))}
      </Columns>
    );
  }

  async function confirm() {
    if ((await form.finish()) && (await record({ type: 'form_checked' }))) onChecked();
  }

  return (
    <ScrollArea>
      <VoidsSignatures job={job} phase="pickup" />
      {LADING_SECTIONS.map(({ name, icon, rows }) => (
        <SectionCard key={name} icon={icon} title={t(`evidence.paperwork.${name}`)}>
          {name === 'charges' && <ChargeFigures job={job} />}
          {rows.map(row)}
        </SectionCard>
      ))}
      <SectionCard icon="shield-checkmark-outline" title={t('evidence.paperwork.askCustomer')}>
        <ValuationChoice job={job} />
        {valuationOf(job) === 'full' && (
          <PaperField {...field('declaredValue')} inputMode="decimal" />
        )}
        <PaperField
          {...field('customerRemarks')}
          multiline
          hint={t('evidence.paperwork.remarksHelp')}
        />
      </SectionCard>
      <Button
        size="glove"
        icon="checkmark"
        label={t('evidence.paperwork.confirm')}
        onPress={confirm}
      />
    </ScrollArea>
  );
}
