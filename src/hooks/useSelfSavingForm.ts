import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDraft } from './useDraft';

type Texts = Record<string, string>;

interface Binding {
  draftKey: string;
  rules: Record<string, z.ZodType<string, string>>;
  saved: Texts;
  /** Resolves to whether the changes were stored. */
  save(changes: Texts): Promise<boolean>;
}

const PAUSE_MS = 800;

/**
 * A form with no Save button. A valid field is stored when typing pauses, when it is left and when
 * the form goes. Until then, and while it is invalid, its text is kept as a draft.
 */
export function useSelfSavingForm({ draftKey, rules, saved, save }: Binding) {
  const draft = useDraft<Texts>(draftKey);
  // What the user typed and has not finished with. Every other field follows `saved`.
  const [typed] = useState(() => new Map(Object.entries(draft.read() ?? {})));
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { control, getValues, setValue, subscribe, trigger } = useForm<Texts>({
    resolver: zodResolver(z.object(rules)),
    mode: 'onTouched',
    defaultValues: { ...saved, ...Object.fromEntries(typed) },
  });

  const validlyTyped = () =>
    [...typed].flatMap(([name, text]) => {
      const value = rules[name]?.safeParse(text).data;
      return value === undefined ? [] : { name, text, value };
    });

  async function store(): Promise<boolean> {
    clearTimeout(pause.current);
    const changed = validlyTyped().filter(({ name, value }) => value !== saved[name]);
    if (changed.length === 0) return true;
    return save(Object.fromEntries(changed.map(({ name, value }) => [name, value])));
  }

  async function settle(): Promise<boolean> {
    const valid = validlyTyped();
    if (valid.length === 0) return true;
    if (!(await store())) return false;
    for (const { name, value } of valid.filter(({ name, text }) => typed.get(name) === text)) {
      typed.delete(name);
      setValue(name, value);
    }
    void (typed.size > 0 ? draft.save(Object.fromEntries(typed)) : draft.clear());
    return true;
  }

  const onPause = useEffectEvent(store);
  const onGone = useEffectEvent(settle);
  useEffect(() => {
    // A restored field is marked touched, so that its error clears as soon as it is corrected.
    for (const [name, text] of typed) setValue(name, text, { shouldTouch: true });
    if (typed.size > 0) void Promise.all([trigger([...typed.keys()]), onPause()]);
    const stop = subscribe({
      formState: { values: true },
      callback({ name, type, values }) {
        if (!name || type !== 'change') return;
        typed.set(name, values[name] ?? '');
        void draft.save(Object.fromEntries(typed));
        clearTimeout(pause.current);
        pause.current = setTimeout(() => void onPause(), PAUSE_MS);
      },
    });
    return () => {
      stop();
      void onGone();
    };
  }, [draft, setValue, subscribe, trigger, typed]);

  useEffect(() => {
    for (const [name, value] of Object.entries(saved)) {
      if (!typed.has(name) && getValues(name) !== value) setValue(name, value);
    }
  }, [getValues, saved, setValue, typed]);

  return {
    control,
    /** For a field's blur. */
    settle,
    put(name: string, value: string) {
      typed.set(name, value);
      setValue(name, value, { shouldValidate: true });
      return settle();
    },
    /** Resolves to whether every field is valid and stored. If not, the first fault is shown. */
    finish: async () => (await settle()) && trigger(undefined, { shouldFocus: true }),
  };
}

export type SelfSavingForm = ReturnType<typeof useSelfSavingForm>;
