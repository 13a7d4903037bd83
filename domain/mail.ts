import { z } from 'zod';
import { can, type Permission, type Role } from './permissions';

export const MAIL_KINDS = [
  'billOfLading',
  'code',
  'deliveryReceipt',
  'estimate',
  'invitation',
] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

/** Who may see how each kind stands. A person's own code is nobody else's business. */
const WATCHERS: Record<MailKind, Permission | null> = {
  billOfLading: 'readAllJobs',
  code: null,
  deliveryReceipt: 'readAllJobs',
  estimate: 'readEstimates',
  invitation: 'manageCompany',
};

export function canSeeMail(person: { role: Role }, { kind }: { kind: MailKind }): boolean {
  const needed = WATCHERS[kind];
  return needed !== null && can(person, needed);
}

/**
 * A failing mail is tried again and again. A refused one has an address that the mail server turned
 * down for good, and a dropped one had lost its purpose.
 */
export const MAIL_STATUSES = ['queued', 'failing', 'refused', 'sent', 'dropped'] as const;

/** How a mail stands, for its sender to see. */
export const mailStateSchema = z
  .object({
    id: z.string(),
    aboutId: z.string(),
    kind: z.enum(MAIL_KINDS),
    to: z.string(),
    status: z.enum(MAIL_STATUSES),
    queuedAt: z.string(),
    sentAt: z.string().nullable(),
  })
  .meta({ id: 'MailState' });
export type MailState = z.infer<typeof mailStateSchema>;
