import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import type { Rates } from '../../domain/accounts/company';
import type { Estimate, EstimateFields } from '../../domain/estimates/estimate';
import {
  BLANK_ESTIMATE,
  estimateFormSchema,
  formOf,
  type EstimateForm,
  type PriceForm,
} from '../../domain/estimates/form';
import { NEW_ESTIMATE } from '../navigation/routes';
import { estimateEdits } from '../sync/edits/estimateEdits';
import { sameJson } from '../sync/memo';
import { useEditor } from './useEditor';
import { useEstimateDraft } from './useEstimateDrafts';
import { useReopenAfterKill } from './useReopenAfterKill';

export type EstimateFormHandle = UseFormReturn<EstimateForm, unknown, EstimateFields>;
export type EstimateControl = Control<EstimateForm, unknown, EstimateFields>;

/** Where the changes that have not been saved are. */
export type Unsaved = 'none' | 'keeping' | 'kept' | 'notKept';

export interface EstimateFormSource {
  draftId: string;
  /** Absent until it is first saved. */
  estimate: Estimate | undefined;
  /** Whom a new one starts with. */
  customerId?: string;
  rates: Rates;
}

/** The editor's form. Each change goes to the disk, and an untouched form follows the estimate. */
export function useEstimateForm({ draftId, estimate, customerId = '', rates }: EstimateFormSource) {
  const editor = useEditor();
  const draft = useEstimateDraft(draftId);
  const untouched = useMemo(
    () => (estimate ? formOf(estimate) : { ...BLANK_ESTIMATE, customerId }),
    [estimate, customerId],
  );
  const [resumed] = useState(draft.read);
  const [unsaved, setUnsaved] = useState<Unsaved>(resumed ? 'kept' : 'none');
  const form = useForm<EstimateForm, unknown, EstimateFields>({
    mode: 'onTouched',
    resolver: zodResolver(estimateFormSchema(rates)),
    defaultValues: resumed?.values ?? untouched,
  });
  const { subscribe, reset } = form;
  const path = `/app/estimates/${estimate?.id ?? `${NEW_ESTIMATE}?draft=${draftId}`}`;
  useReopenAfterKill(unsaved === 'none' ? null : path);

  const keep = useEffectEvent(async (values: EstimateForm) => {
    const before = draft.read();
    if (sameJson(values, before?.values ?? untouched)) return;
    if (sameJson(values, untouched)) return forget();
    setUnsaved((was) => (was === 'none' ? 'keeping' : was));
    const opened = before?.opened ?? estimate;
    const isKept = await draft.save({ id: draftId, values, opened, changedAt: Date.now() });
    if (draft.read()) setUnsaved(isKept ? 'kept' : 'notKept');
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A reset names no field.
        callback: ({ name, values }) => void (name && keep(values)),
      }),
    [subscribe],
  );

  const follow = useEffectEvent((values: EstimateForm) => {
    if (!draft.read() && !sameJson(values, form.getValues())) reset(values);
  });
  useEffect(() => follow(untouched), [untouched]);

  async function forget() {
    setUnsaved('none');
    await draft.clear();
  }

  function queue(fields: EstimateFields): Promise<Estimate> {
    const opened = draft.read()?.opened ?? estimate;
    if (!opened) return editor.create(estimateEdits.create, fields);
    // In the form's order of keys, so that untouched lists are not taken for changed ones.
    const { lines, fees } = formOf(opened);
    return editor.change(estimateEdits.edit, { ...opened, lines, fees }, fields);
  }

  return {
    form,
    unsaved,
    wasResumed: resumed !== undefined,
    async save(fields: EstimateFields): Promise<Estimate> {
      const saved = await queue(fields);
      reset(formOf(saved));
      await forget();
      return saved;
    },
    async discard(): Promise<void> {
      reset(untouched);
      await forget();
    },
  };
}

/** Only what the price depends on. It is deferred, so that an input is painted before the price. */
export function usePriceForm(control: EstimateControl): PriceForm {
  const values = useDeferredValue(
    useWatch({
      control,
      name: [
        'lines',
        'fees',
        'hourlyRate',
        'hours',
        'crewSize',
        'flatFees',
        'discountPct',
        'lbsPerCuFt',
      ],
    }),
  );
  return useMemo(() => {
    const [lines, fees, hourlyRate, hours, crewSize, flatFees, discountPct, lbsPerCuFt] = values;
    return { lines, fees, hourlyRate, hours, crewSize, flatFees, discountPct, lbsPerCuFt };
  }, [values]);
}
