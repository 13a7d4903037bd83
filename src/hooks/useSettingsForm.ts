import { useEffect, useEffectEvent, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useToast } from '../context/ToastProvider';
import { useTranslation } from '../context/TranslationProvider';
import { sameJson } from '../sync/memo';
import { useDraft } from './useDraft';
import { useServerForm } from './useServerForm';

const fieldsOf = <Whole extends object>(whole: Whole, wanted: (name: string) => boolean) =>
  Object.fromEntries(Object.entries(whole).filter(([name]) => wanted(name))) as Partial<Whole>;

/**
 * A form over saved settings. Only edited fields are sent, so two admins do not undo each other, and
 * they are kept as a draft until then, so leaving the screen loses nothing.
 */
export function useSettingsForm<Values extends FieldValues, Output extends object>(
  draftKey: string,
  schema: z.ZodType<Output, Values>,
  saved: NoInfer<Values>,
  save: (changes: NoInfer<Partial<Output>>) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const draft = useDraft<Partial<Values>>(`settings-${draftKey}`);
  const baseline = useRef(saved);

  const { form, ...submission } = useServerForm(schema, saved as DefaultValues<Values>, send);

  async function send(output: Output): Promise<void> {
    await save(fieldsOf(output, (name) => name in (draft.read() ?? {})));
    discard();
    toast.show({ tone: 'success', message: t('settings.saved') });
  }

  function discard(): void {
    void draft.clear();
    form.reset(baseline.current);
  }

  const layDraftOverSaved = useEffectEvent(() => {
    const edits = draft.read();
    baseline.current = saved;
    form.reset(saved);
    form.reset({ ...saved, ...edits }, { keepDefaultValues: true });
  });
  const savedText = JSON.stringify(saved);
  useEffect(() => layDraftOverSaved(), [savedText]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const edits = fieldsOf(values, (name) => !sameJson(values[name], baseline.current[name]));
          if (!sameJson(edits, draft.read() ?? {})) void draft.save(edits);
        },
      }),
    [form, draft],
  );

  return { form, ...submission, discard };
}
