import type { Subject } from '../records';
import { customerEdits } from './customerEdits';
import type { EditKind } from './define';
import { estimateEdits } from './estimateEdits';
import { jobEdits } from './jobEdits';

type NameIn<Kinds extends Record<string, { name: string }>> = Kinds[keyof Kinds]['name'];
type Named<S extends Subject> = EditKind<S> & {
  name: NameIn<typeof customerEdits> | NameIn<typeof estimateEdits> | NameIn<typeof jobEdits>;
};

const KINDS: { [S in Subject]: Named<S>[] } = {
  customer: Object.values(customerEdits),
  estimate: Object.values(estimateEdits),
  job: Object.values(jobEdits),
};

export const isKnownKind = (subject: Subject, name: string): boolean =>
  KINDS[subject].some((kind) => kind.name === name);

export function kindOf<S extends Subject>(subject: S, name: string): Named<S> {
  const kind = KINDS[subject].find((each) => each.name === name);
  if (!kind) throw new Error(`No ${subject} write is named ${name}.`);
  return kind;
}

export const isPatch = <S extends Subject>(kind: EditKind<S>): boolean => 'patches' in kind;
