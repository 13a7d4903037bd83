import { z } from 'zod';

/** A device on which someone is signed in. */
export const deviceSessionSchema = z
  .object({
    id: z.string(),
    /** Such as "Safari · iPad". Empty if the device did not say. */
    device: z.string(),
    createdAt: z.string(),
    lastUsedAt: z.string(),
    /** The one that is asking. */
    current: z.boolean(),
  })
  .meta({ id: 'Session' });
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
