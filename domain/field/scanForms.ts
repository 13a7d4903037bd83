import { z } from 'zod';
import type { CubeItem, CubeRoom } from '../cubeSheet/cubeSheet';
import { itemsForEveryRoom, searchCubeSheet } from '../cubeSheet/lookUp';
import { itemFieldsSchema } from '../jobs/item';
import { LIMITS } from '../limits';
import { typedNumber } from '../typedNumber';
import { cuFtSchema, wholeNumber } from '../values';
import { absentReasonSchema } from './entry';

export const absenceFormSchema = z.object({ reason: absentReasonSchema });

export const newItemFormSchema = itemFieldsSchema.extend({
  cuFt: typedNumber(cuFtSchema, 0),
  qty: wholeNumber(1, LIMITS.lineQuantity),
});

const SUGGESTIONS = 6;

/** Boxes until something is typed, since they are what estimates most often miss. */
export const suggestItems = (rooms: readonly CubeRoom[], typed: string): CubeItem[] =>
  (typed.trim() ? searchCubeSheet(rooms, typed) : itemsForEveryRoom(rooms)).slice(0, SUGGESTIONS);
