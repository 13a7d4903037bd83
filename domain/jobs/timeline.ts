import { z } from 'zod';

const valueSchema = z.union([z.string(), z.array(z.string()), z.null()]);
const changeSchema = z.object({ field: z.string(), from: valueSchema, to: valueSchema });
export type FieldChange = z.infer<typeof changeSchema>;

const happeningSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['booked', 'arrived', 'picked_up', 'delivery_arrived', 'delivery_finished']),
  }),
  z.object({ type: z.enum(['edited', 'assigned']), changes: z.array(changeSchema) }),
  z.object({
    type: z.literal('items_edited'),
    added: z.array(z.string()),
    removed: z.array(z.string()),
    changed: z.array(z.string()),
  }),
  z.object({ type: z.enum(['cancelled', 'delivered']), reason: z.string() }),
  z.object({ type: z.literal('noted'), id: z.string(), text: z.string() }),
  z.object({ type: z.literal('reviewed'), decision: z.enum(['accept', 'set_aside']) }),
]);
export type Happening = z.infer<typeof happeningSchema>;

export const timelineEventSchema = happeningSchema.and(
  z.object({
    userId: z.string(),
    at: z.string(),
    /** The job's version once this was saved. */
    version: z.number().optional(),
  }),
);
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
export type EventOf<Type extends TimelineEvent['type']> = TimelineEvent & { type: Type };
