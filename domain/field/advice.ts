import type { Job } from '../jobs/job';
import type { TimelineEvent } from '../jobs/timeline';
import { toHundredths } from '../money';
import { assignmentOf } from '../schedule/trips';
import { nameWords } from '../search';
import { hasDamage } from './condition';
import type { Phase } from './entry';
import type { FieldWork, WorkItem } from './work';

export interface Situation extends FieldWork {
  job: Job;
  /** In cubic feet. Null if the truck is not known. */
  truckCapacity: number | null;
}

const OVER_ESTIMATE_PCT = 10;
const OFFICE_CHANGES: readonly TimelineEvent['type'][] = ['edited', 'assigned', 'items_edited'];

const withoutPhoto = (items: readonly WorkItem[]) =>
  items.filter((item) => item.absentReason === null && item.photoIds.length === 0);

const needsProof = ({ condition }: WorkItem) => hasDamage(condition) || condition?.highValue;

/** Order, case, accents, titles, middle names and initials make no difference. */
function namesAgree(one: string, other: string): boolean {
  const [first = [], second = []] = [one, other].map((name) =>
    nameWords(name).filter((word) => !/^(mrs?|ms|miss|dr|jr|sr|and)$/.test(word)),
  );
  const shared = first.filter((word) => word.length > 1 && second.includes(word));
  const alike = first.filter((word) =>
    second.some((each) => each.startsWith(word) || word.startsWith(each)),
  );
  const isSame = first.join('') === second.join('');
  return isSame || (shared.length > 0 && alike.length >= Math.min(2, first.length, second.length));
}

function changedSinceArrival({ job, phase, record: { arrivedAt } }: Situation): boolean {
  const arrival = job.entries.find((entry) => entry.type === 'arrived' && entry.phase === phase);
  if (!arrival || arrivedAt === null) return false;
  const { crewIds } = assignmentOf(job, phase);
  // By version, since an earlier edit that reached the device late is just as new to the crew.
  return job.timeline.some(({ type, at, userId, version = 0 }) =>
    type === 'noted'
      ? Date.parse(at) > Date.parse(arrivedAt) && !crewIds.includes(userId)
      : OFFICE_CHANGES.includes(type) && version > arrival.seenVersion,
  );
}

/** Unlabelled items whose written number another tablet or the office had taken meanwhile. */
function listRenumberedItems({ job, items }: Situation): WorkItem[] {
  const addedItems = items.filter((item) => item.addedOnSite);
  if (addedItems.length === 0) return [];
  const writtenNumbers = new Map<string, number>();
  for (const entry of job.entries) {
    if (entry.type === 'item_added' && entry.method === 'manual') {
      writtenNumbers.set(entry.itemId, entry.number);
    }
  }
  return addedItems.filter(({ id, number }) => (writtenNumbers.get(id) ?? number) !== number);
}

/** Each gives whether it applies, or the items that it applies to. */
const CHECKS = {
  officeChange: changedSinceArrival,
  overEstimate: ({ job, record }) =>
    toHundredths(job.totalCuFt) * 100 >
      toHundredths(job.quote.totalCuFt) * (100 + OVER_ESTIMATE_PCT) &&
    !record.formFields.revisedTotal,
  overCapacity: ({ job, truckCapacity }) => truckCapacity !== null && job.totalCuFt > truckCapacity,
  renumbered: listRenumberedItems,
  missingItems: ({ items }) => items.filter((item) => item.absentReason !== null),
  damageWithoutPhoto: ({ items }) =>
    withoutPhoto(items).filter((item) => hasDamage(item.condition)),
  highValueWithoutPhoto: ({ items }) =>
    withoutPhoto(items).filter((item) => needsProof(item) && !hasDamage(item.condition)),
  idNameDiffers: ({ job, record: { idName, formFields } }) =>
    idName !== '' && !namesAgree(idName, formFields.customerName ?? job.customerName),
  noPhoto: ({ items }) => withoutPhoto(items).filter((item) => !needsProof(item)),
  idBack: ({ record }) => record.idFrontId !== null && record.idBackId === null,
} satisfies Record<string, (situation: Situation) => boolean | WorkItem[]>;

export type Advice = keyof typeof CHECKS;

const CHECKED_AT: Record<Phase, readonly Advice[]> = {
  pickup: [
    'officeChange',
    'overEstimate',
    'overCapacity',
    'renumbered',
    'damageWithoutPhoto',
    'highValueWithoutPhoto',
    'idNameDiffers',
    'noPhoto',
    'idBack',
  ],
  delivery: ['officeChange', 'missingItems', 'renumbered', 'damageWithoutPhoto'],
};

/** What is worth a look but never blocks Finish, the weightiest first. */
export const adviceOn = (situation: Situation): { kind: Advice; items: WorkItem[] }[] =>
  CHECKED_AT[situation.phase].flatMap((kind) => {
    const found = CHECKS[kind](situation);
    if (typeof found === 'boolean') return found ? { kind, items: [] } : [];
    return found.length > 0 ? { kind, items: found } : [];
  });
