import { fieldFileOf, foldJob } from '../field/foldJob';
import { ACTION_OF, jobFieldsSchema, withFields, withItemChanges, type JobChanges } from './edit';
import type { Item } from './item';
import type { Job } from './job';
import type { Happening } from './timeline';

const FIELDS = jobFieldsSchema.keyof().options;

/** An office edit: the job it leaves, the inventory to store, and what the timeline should say. */
export function applyEdit(before: Job, { putItems, removeItemIds, ...fields }: JobChanges) {
  const file = fieldFileOf(before);
  const numbered = [...before.items, ...before.removedItems];
  const listed = withItemChanges(before.number, file.listed, numbered, { putItems, removeItemIds });
  const refolded = (job: Job): Job => ({ ...job, ...foldJob(job, { ...file, listed }) });

  const version = before.version + 1;
  const edited = refolded({ ...withFields(before, fields), version });
  const changes = FIELDS.filter((field) => String(before[field]) !== String(edited[field])).map(
    (field) => ({ field, from: before[field], to: edited[field] }),
  );
  const items = itemsEdited(before.items, edited.items);
  const inScope = items !== null || changes.some(({ field }) => ACTION_OF[field] === 'editScope');

  const assigned = changes.filter(({ field }) =>
    ['assign', 'planDelivery'].includes(ACTION_OF[field]),
  );
  const details = changes.filter((change) => !assigned.includes(change));
  const happenings: (Happening | null)[] = [
    details.length > 0 ? { type: 'edited', changes: details } : null,
    assigned.length > 0 ? { type: 'assigned', changes: assigned } : null,
    items,
  ];
  return {
    job: inScope ? refolded({ ...edited, scopeVersion: version }) : edited,
    listed,
    changedFields: changes.map(({ field }) => field),
    happenings: happenings.filter((happening) => happening !== null),
  };
}

const described = ({ name, room, cuFt }: Item) => JSON.stringify([name, room, cuFt]);
const byId = (items: readonly Item[]) => new Map(items.map((item) => [item.id, described(item)]));
const names = (items: readonly Item[]) => items.map((item) => item.name);

function itemsEdited(before: readonly Item[], after: readonly Item[]): Happening | null {
  const [was, is] = [byId(before), byId(after)];
  const added = names(after.filter(({ id }) => !was.has(id)));
  const removed = names(before.filter(({ id }) => !is.has(id)));
  const changed = names(after.filter(({ id }) => was.has(id) && was.get(id) !== is.get(id)));
  if (added.length + removed.length + changed.length === 0) return null;
  return { type: 'items_edited', added, removed, changed };
}
