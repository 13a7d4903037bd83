import { z } from 'zod';
import { ratesSchema } from './company';
import { filter, pageQuerySchema } from '../values';
import { roleSchema } from './user';

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

const name = z.string();
const email = z.string();

/** Names are copied in, so that a later renaming does not rewrite the past. */
const auditEventSchema = z.discriminatedUnion('type', [
  event('invited', { email, role: roleSchema }),
  event('invitationWithdrawn', { email }),
  event('joined', { role: roleSchema }),
  event('roleChanged', { name, from: roleSchema, to: roleSchema }),
  event('deactivated', { name }),
  event('reactivated', { name }),
  event('signedOut', { name }),
  event('sentFor', { name }),
  event('ratesChanged', { from: ratesSchema.partial(), to: ratesSchema.partial() }),
  event('exported', {}),
  event('idOpened', { jobId: z.string(), jobNumber: z.number(), side: z.enum(['front', 'back']) }),
]);
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const AUDIT_TOPICS = ['team', 'rates', 'ids'] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

export function topicOf({ type }: AuditEvent): AuditTopic {
  if (type === 'idOpened') return 'ids';
  return type === 'ratesChanged' ? 'rates' : 'team';
}

export const auditEntrySchema = z
  .object({
    id: z.string(),
    at: z.string(),
    userId: z.string(),
    userName: z.string(),
    event: auditEventSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema
  .pick({ cursor: true })
  .extend({ topic: filter(z.enum(AUDIT_TOPICS)) });
export type AuditQuery = z.infer<typeof auditQuerySchema>;
