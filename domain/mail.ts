import { z } from 'zod';

export const MAIL_KINDS = ['code'] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

/** A failing mail is tried again and again. A dropped one had lost its purpose. */
export const MAIL_STATUSES = ['queued', 'failing', 'sent', 'dropped'] as const;

/** How a mail stands, for its sender to see. */
export const mailStateSchema = z
  .object({
    kind: z.enum(MAIL_KINDS),
    to: z.string(),
    status: z.enum(MAIL_STATUSES),
    queuedAt: z.string(),
    sentAt: z.string().nullable(),
  })
  .meta({ id: 'MailState' });
export type MailState = z.infer<typeof mailStateSchema>;
