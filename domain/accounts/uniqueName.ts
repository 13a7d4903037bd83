import { problem } from '../problems';
import { foldText } from '../search';
import { nameSchema } from '../values';

/** The board shows trucks and helpers by name alone, so the forms refuse any of `takenNames`. */
export const createUniqueNameSchema = (takenNames: readonly string[]) =>
  nameSchema.refine(
    (name) => takenNames.every((taken) => foldText(taken) !== foldText(name)),
    problem('nameRepeated'),
  );
