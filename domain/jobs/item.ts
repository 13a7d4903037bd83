import { z } from 'zod';
import { handlingSchema } from '../field/handling';
import { cuFtSchema, nameSchema, shortTextSchema } from '../values';
import { itemIdFrom, labelFor } from './labels';

export const itemFieldsSchema = z.object({
  name: nameSchema,
  room: shortTextSchema,
  cuFt: cuFtSchema,
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** An item as the office lists it, before any field work. */
export const listedItemSchema = itemFieldsSchema.extend({
  id: z.string(),
  /** The QR payload. */
  label: z.string(),
  /** Printed on the label and the inventory. Never reused within a job. */
  number: z.number(),
  removed: z.boolean(),
});
export type ListedItem = z.infer<typeof listedItemSchema>;

/** The pickup's handling stands on the item itself. */
export const itemSchema = listedItemSchema
  .extend({
    addedOnSite: z.boolean(),
    ...handlingSchema.omit({ absentReason: true }).shape,
    notPickedUpReason: z.string().nullable(),
    /** Null until the delivery begins, and for an item that was never on the truck. */
    delivery: handlingSchema.nullable(),
  })
  .meta({ id: 'Item' });
export type Item = z.infer<typeof itemSchema>;

/** Drops whatever field work a folded item carries. */
export const asListed = ({
  id,
  label,
  number,
  name,
  room,
  cuFt,
  removed,
}: ListedItem): ListedItem => ({ id, label, number, name, room, cuFt, removed });

export const nextItemNumber = (items: readonly Pick<Item, 'number'>[]): number =>
  items.reduce((highest, item) => Math.max(highest, item.number), 0) + 1;

export const listItem = (
  jobNumber: number,
  number: number,
  { id, name, room, cuFt }: ItemFields & { id: string },
): ListedItem => ({ id, label: labelFor(jobNumber, id), number, name, room, cuFt, removed: false });

/** One item for each unit of each line, numbered in the estimate's order. */
export function itemsFromLines(
  jobNumber: number,
  lines: readonly { name: string; room: string; qty: number; cuFtEach: number }[],
  newUuid: () => string,
): ListedItem[] {
  const taken = new Set<string>();
  const freshId = (): string => {
    const id = itemIdFrom(newUuid());
    if (taken.has(id)) return freshId();
    taken.add(id);
    return id;
  };
  return lines
    .flatMap((line) => Array.from({ length: line.qty }, () => line))
    .map(({ name, room, cuFtEach }, index) =>
      listItem(jobNumber, index + 1, { id: freshId(), name, room, cuFt: cuFtEach }),
    );
}
