import { z } from 'zod';
import { ifPossible } from '../failure';
import { Shelf, type Locker } from '../storage/Shelf';

const stepSchema = z.object({
  recordId: z.string(),
  from: z.number(),
  to: z.number(),
  at: z.string(),
});
type Step = z.infer<typeof stepSchema>;

const STEPS_KEPT = 50;

const nameOf = ({ recordId, from }: Pick<Step, 'recordId' | 'from'>) => `${recordId}.${from}`;

/**
 * The versions that this user's own edits produced. A later edit moves up along them and no further,
 * so edits made in a row never conflict with each other, and always do with someone else's.
 */
export class Lineage {
  readonly shelf: Shelf<Step>;
  private readonly unsavedSteps = new Map<string, Step>();

  constructor(locker: Locker) {
    this.shelf = new Shelf(locker, 'versions', stepSchema);
  }

  latest(recordId: string, from: number): number {
    const name = nameOf({ recordId, from });
    const step = this.unsavedSteps.get(name) ?? this.shelf.get(name);
    return step ? this.latest(recordId, step.to) : from;
  }

  add(step: Step): void {
    if (step.to > step.from) this.unsavedSteps.set(nameOf(step), step);
  }

  /** Writes the added steps to the disk and drops old ones. Rejects if the disk is full. */
  async save(isNeeded: (recordId: string) => boolean): Promise<void> {
    if (this.unsavedSteps.size === 0) return;
    for (const [name, step] of this.unsavedSteps) {
      await this.shelf.put(name, step);
      this.unsavedSteps.delete(name);
    }
    const oldest = this.shelf.all
      .filter(({ recordId }) => !isNeeded(recordId))
      .sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
      .slice(STEPS_KEPT);
    await ifPossible(this.shelf.remove(...oldest.map(nameOf)));
  }
}
