import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, requiredText } from '../values';
import type { Job } from './job';

export const newNoteSchema = z.object({
  id: idSchema.optional(),
  text: requiredText(LIMITS.noteLength),
});
export type NewNote = z.infer<typeof newNoteSchema>;

/** A job's dated notes, the newest first. */
export const notesOf = ({ timeline }: Pick<Job, 'timeline'>) =>
  timeline.filter((event) => event.type === 'noted').reverse();

export const hasNote = (job: Pick<Job, 'timeline'>, id: string): boolean =>
  notesOf(job).some((note) => note.id === id);
