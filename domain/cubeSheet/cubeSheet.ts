import { z } from 'zod';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import { foldText } from '../search';
import { typedNumber } from '../typedNumber';
import { cuFtSchema, nameSchema, requiredText, versionedSchema } from '../values';

const named = z.object({ id: requiredText(64), name: nameSchema });
type Named = z.infer<typeof named>;

const areDistinct = (all: readonly Named[]) =>
  new Set(all.map(({ id }) => id)).size === all.length &&
  new Set(all.map(({ name }) => foldText(name))).size === all.length;

/** For a form that names one more item or room beside `others`. */
const unusedNameSchema = (others: readonly Pick<Named, 'name'>[]) =>
  nameSchema.refine(
    (name) => others.every((other) => foldText(other.name) !== foldText(name)),
    problem('nameRepeated'),
  );

const cubeItemSchema = named.extend({ cuFt: cuFtSchema });
export type CubeItem = z.infer<typeof cubeItemSchema>;

const cubeRoomSchema = named.extend({
  /** Not a place but a group, such as boxes, that is offered in each room. */
  everyRoom: z.boolean(),
  /** The commonest first. */
  items: z.array(cubeItemSchema).refine(areDistinct, problem('nameRepeated')),
});
export type CubeRoom = z.infer<typeof cubeRoomSchema>;

export const cubeSheetSchema = versionedSchema
  .extend({
    rooms: z
      .array(cubeRoomSchema)
      .max(LIMITS.cubeSheetRooms, problem('tooMany', { max: LIMITS.cubeSheetRooms }))
      .refine(areDistinct, problem('nameRepeated'))
      .refine(
        (rooms) => rooms.flatMap((room) => room.items).length <= LIMITS.cubeSheetItems,
        problem('tooMany', { max: LIMITS.cubeSheetItems }),
      ),
  })
  .meta({ id: 'CubeSheet' });
export type CubeSheet = z.infer<typeof cubeSheetSchema>;

export const typedRoomSchema = (others: readonly CubeRoom[]) =>
  z.object({ name: unusedNameSchema(others), everyRoom: z.boolean() });

export const typedItemSchema = (others: readonly CubeItem[]) =>
  z.object({ name: unusedNameSchema(others), cuFt: typedNumber(cuFtSchema), toTop: z.boolean() });

/** Replaces the item or room with the same id, or adds it at the end. */
export const withEntry = <Entry extends Named>(all: readonly Entry[], entry: Entry): Entry[] =>
  all.some(({ id }) => id === entry.id)
    ? all.map((other) => (other.id === entry.id ? entry : other))
    : [...all, entry];
