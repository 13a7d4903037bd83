import { useMemo } from 'react';
import type { z } from 'zod';
import type { Fact } from '../../../../domain/field/entry';
import { useRecordFacts } from '../../../hooks/useRecordFacts';
import { useSelfSavingForm } from '../../../hooks/useSelfSavingForm';
import type { PhaseProps } from '../PhaseProps';
import { getPaperworkDraftKey } from './useUnsavedPaperwork';

/** A document's fields. Only what differs from the pre-filled value is recorded. */
export function usePaperForm(
  { job, phase }: PhaseProps,
  rules: Record<string, z.ZodType<string, string>>,
  prefilled: Record<string, string>,
) {
  const record = useRecordFacts(job.id, phase);
  const { formFields } = job[phase];
  const saved = useMemo(() => ({ ...prefilled, ...formFields }), [prefilled, formFields]);
  const factOf = ([field, value]: [string, string]): Fact => ({
    type: 'form_field',
    field,
    value: value === prefilled[field] ? null : value,
  });
  const form = useSelfSavingForm({
    draftKey: getPaperworkDraftKey({ job, phase }),
    rules,
    saved,
    save: (changes) => record(Object.entries(changes).map(factOf)),
  });
  return { ...form, prefilled, saved };
}

export type PaperForm = ReturnType<typeof usePaperForm>;
