import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useFormat } from '../context/FormatProvider';
import { failureOf, type Failure } from '../sync/failure';

/** A form that goes straight to the server. A refusal shows under its field, or else in `failure`. */
export function useServerForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  send: (output: Output) => Promise<unknown>,
) {
  const format = useFormat();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // Worded at render, so that it follows a change of language.
  const [lastFailure, setLastFailure] = useState<Failure | null>(null);
  const failure = lastFailure && format.failure(lastFailure);
  const { isSubmitting: busy, isDirty: dirty } = form.formState;
  const isField = (name: string): name is FieldPath<Values> => name in form.getValues();

  function show(error: unknown) {
    const atFault = Object.entries(failureOf(error).fields ?? {});
    for (const [name, message] of atFault) {
      if (isField(name)) form.setError(name, { message }, { shouldFocus: true });
    }
    if (!atFault.some(([name]) => isField(name))) setLastFailure(failureOf(error));
  }

  function submit() {
    if (busy) return;
    setLastFailure(null);
    void form.handleSubmit((output) => send(output).catch(show))();
  }

  return { form, control: form.control, submit, busy, dirty, failure };
}

export type Submission = Pick<
  ReturnType<typeof useServerForm>,
  'submit' | 'busy' | 'dirty' | 'failure'
>;
