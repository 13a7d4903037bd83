import { z } from 'zod';
import { mailStateSchema } from '../mail';
import { roleSchema } from './user';

/** An invitation that nobody has accepted yet. */
export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: roleSchema,
    /** Its code is too old, or was guessed at too often. */
    expired: z.boolean(),
    mail: mailStateSchema,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;
