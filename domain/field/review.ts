import { z } from 'zod';
import { versionedSchema } from '../values';
import { HOLD_REASONS, type FiledEntry } from './entry';
import type { FoldedPhase } from './foldPhase';

export const REVIEW_REASONS = [...HOLD_REASONS, 'unseen_work', 'unseen_edit'] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

export const reviewSchema = z.object({
  reasons: z.array(z.enum(REVIEW_REASONS)),
  /** The entries that the office's decision applies to. */
  entryIds: z.array(z.string()),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewDecisionSchema = versionedSchema.extend({
  decision: z.enum(['accept', 'set_aside']),
});
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export function reviewOf(
  job: { scopeVersion: number; reviewedVersion: number },
  entries: readonly FiledEntry[],
  phases: readonly FoldedPhase[],
): Review {
  const addenda = phases.flatMap((phase) => phase.addenda);
  const missedAnEdit = ({ finish }: FoldedPhase) =>
    finish !== null && job.scopeVersion > Math.max(finish.seenVersion, job.reviewedVersion);
  const held = entries.filter((entry) => entry.heldFor !== null && entry.verdict === null);
  const reasons = new Set<ReviewReason>(held.flatMap((entry) => entry.heldFor ?? []));
  if (addenda.length > 0) reasons.add('unseen_work');
  if (phases.some(missedAnEdit)) reasons.add('unseen_edit');
  return { reasons: [...reasons], entryIds: [...held, ...addenda].map((entry) => entry.id) };
}
