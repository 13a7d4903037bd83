import { useState } from 'react';
import {
  conditionKey,
  MAX_EXCEPTIONS,
  type Condition,
  type Exception,
} from '../../../../domain/field/condition';

const NO_MARK: Exception = { damage: [], locations: [] };
const NOTHING_NOTED: Condition = { exceptions: [], packing: [], note: '', highValue: false };

const isNamed = ({ damage }: Exception) => damage.length > 0;

/** A condition being tapped in. The chips work on one mark at a time, which is always the last. */
export function useConditionDraft(saved: Condition | null) {
  const [opened] = useState(saved);
  const [draft, setDraft] = useState(saved ?? NOTHING_NOTED);
  const change = (values: Partial<Condition>) => setDraft({ ...draft, ...values });

  const earlier = draft.exceptions.slice(0, -1);
  const mark = draft.exceptions.at(-1) ?? NO_MARK;
  const marks = draft.exceptions.filter(isNamed);
  const others = (one: Exception) => marks.filter((other) => other !== one);
  const tidied = { ...draft, exceptions: marks, note: draft.note.trim() };
  const result = conditionKey(tidied) === conditionKey(NOTHING_NOTED) ? null : tidied;
  const lacksDamage = !isNamed(mark) && mark.locations.length > 0;

  return {
    ...{ draft, change, mark, marks, result, lacksDamage },
    isChanged: lacksDamage || conditionKey(result) !== conditionKey(opened),
    canAddMark: isNamed(mark) && marks.length < MAX_EXCEPTIONS,
    changeMark: (values: Partial<Exception>) =>
      change({ exceptions: [...earlier, { ...mark, ...values }] }),
    addMark: () => change({ exceptions: [...marks, NO_MARK] }),
    reopenMark: (one: Exception) => change({ exceptions: [...others(one), one] }),
    removeMark: (one: Exception) => change({ exceptions: [...others(one), NO_MARK] }),
  };
}

export type ConditionDraft = ReturnType<typeof useConditionDraft>;
