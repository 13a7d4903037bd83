import type { Job } from '../jobs/job';
import { mustSignAgain } from '../paperwork/signedDocument';
import { adviceOn, type Advice } from './advice';
import { openBreak } from './breaks';
import type { Phase } from './entry';
import { finishBlockers, type Blocker } from './finishRule';
import { isAccountedFor } from './handling';
import { STEPS, STEPS_OF, type Step } from './steps';
import { workOf, type FieldWork, type WorkItem } from './work';

/** Parts of the usual run of a job that Finish does not insist on. */
type Routine = 'endBreak' | 'photos' | 'paperwork' | 'finish';
type TaskKind = Blocker | Advice | Routine;
/** Advice that cannot wait for Review. */
type Pressing = 'overEstimate' | 'damageWithoutPhoto' | 'highValueWithoutPhoto';
type ToDo = Task<Blocker | Pressing | Routine>;

const STEP_OF: Record<TaskKind, Step> = {
  arrival: 'arrival',
  endBreak: 'arrival',
  officeChange: 'arrival',
  idFront: 'id',
  idName: 'id',
  idBack: 'id',
  idNameDiffers: 'id',
  items: 'scan',
  missingItems: 'scan',
  overCapacity: 'scan',
  renumbered: 'scan',
  photos: 'photos',
  noPhoto: 'photos',
  damageWithoutPhoto: 'photos',
  highValueWithoutPhoto: 'photos',
  paperwork: 'paperwork',
  overEstimate: 'paperwork',
  hours: 'paperwork',
  customerSignature: 'signatures',
  crewSignature: 'signatures',
  finish: 'review',
};

/** One line of the guide, however many items it concerns. */
export interface Task<Kind extends TaskKind = TaskKind> {
  kind: Kind;
  step: Step;
  items: readonly WorkItem[];
}

const task = <Kind extends TaskKind>(kind: Kind, items: readonly WorkItem[] = []): Task<Kind> => ({
  kind,
  step: STEP_OF[kind],
  items,
});

export interface Guide {
  work: FieldWork;
  counts: ReturnType<typeof countsOf>;
  blockers: Task<Blocker>[];
  advice: Task<Advice>[];
  /** What a crew would still do, required or not, in the wizard's order. */
  toDo: ToDo[];
  steps: { step: Step; done: boolean; blocks: boolean }[];
  /** Someone signed, and a later change undid it. */
  mustSignAgain: boolean;
}

function countsOf({ record, items }: FieldWork) {
  const photographed = items.filter((item) => item.photoIds.length > 0);
  const scanned = items.filter((item) => item.scanned).length;
  const absent = items.filter((item) => item.absentReason !== null).length;
  return {
    items: items.length,
    scanned,
    absent,
    left: items.length - scanned - absent,
    /** Of the items that are not absent. */
    photographed: photographed.filter((item) => item.absentReason === null).length,
    photos: photographed.reduce((sum, item) => sum + item.photoIds.length, record.photoIds.length),
    signatures: [record.customerSigId, record.crewSigId].filter(Boolean).length,
  };
}

/** All the guidance for one phase. Every step shows its `nextTask`, and Review shows it whole. */
export function guideFor(job: Job, phase: Phase, truckCapacity: number | null): Guide {
  const work = workOf(job, phase);
  const { record, items } = work;
  const counts = countsOf(work);
  const blockers = finishBlockers(work).map((kind) =>
    task(kind, kind === 'items' ? items.filter((item) => !isAccountedFor(item)) : []),
  );
  const advice = adviceOn({ ...work, job, truckCapacity }).map((each) =>
    task(each.kind, each.items),
  );
  const advised = (kind: Pressing) =>
    advice.flatMap((each) => (each.kind === kind ? task(kind, each.items) : []));

  const isSignatureVoided = mustSignAgain(job, phase);
  const pastPaperwork =
    record.formCheckedAt !== null ||
    record.hours !== null ||
    counts.signatures > 0 ||
    isSignatureVoided;
  const toDo: ToDo[] = [
    ...(openBreak(record) ? [task('endBreak')] : []),
    ...blockers,
    ...advised('damageWithoutPhoto'),
    ...advised('highValueWithoutPhoto'),
    ...(counts.photos > 0 || pastPaperwork ? [] : [task('photos')]),
    ...(phase === 'delivery' || pastPaperwork
      ? []
      : [...advised('overEstimate'), task('paperwork')]),
  ].sort((a, b) => STEPS.indexOf(a.step) - STEPS.indexOf(b.step));

  function isDone(step: Step): boolean {
    if (step === 'review') return blockers.length === 0;
    // A delivery with no new damage needs no photo.
    if (step === 'photos' && phase === 'pickup' && counts.photos === 0) return false;
    return !toDo.some((each) => each.step === step && each.kind !== 'endBreak');
  }

  return {
    work,
    counts,
    blockers,
    advice,
    toDo,
    steps: STEPS_OF[phase].map((step) => ({
      step,
      done: isDone(step),
      blocks: blockers.some((blocker) => blocker.step === step),
    })),
    mustSignAgain: isSignatureVoided,
  };
}

const BEFORE_ALL_ELSE: readonly TaskKind[] = ['endBreak', 'arrival', 'overEstimate'];

/** The one thing to do from the open step. What is optional and was passed by is not pressed. */
export function nextTask({ toDo, blockers }: Guide, open: Step): ToDo {
  // Nobody is asked to sign while required work could still change the document.
  const isHere = ({ step }: Task) => step === open && open !== 'signatures';
  const isAhead = ({ step }: Task) => STEPS.indexOf(step) > STEPS.indexOf(open);
  return (
    toDo.find(({ kind }) => BEFORE_ALL_ELSE.includes(kind)) ??
    toDo.find(isHere) ??
    toDo.find((each) => isAhead(each) || blockers.some(({ kind }) => kind === each.kind)) ??
    task('finish')
  );
}
