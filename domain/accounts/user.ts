import { z } from 'zod';
import { ROLES } from '../permissions';
import { nameSchema } from '../values';

export const roleSchema = z.enum(ROLES);

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A member of a company, as they see themselves. */
export const userSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  active: z.boolean(),
  /** Until they choose one, the app follows the device. */
  language: z.enum(LANGUAGES).nullish(),
});
export type User = z.infer<typeof userSchema>;

/** Whoever has signed in. Until they create or join a company they have no role. */
export const accountSchema = userSchema
  .extend({ companyId: z.string().nullable(), role: roleSchema.nullable() })
  .meta({ id: 'User' });
export type Account = z.infer<typeof accountSchema>;

export const hasCompany = (account: Account): account is User => account.companyId !== null;

/** A row of the staff list. Only admins get the e-mail address. */
export const teammateSchema = userSchema
  .omit({ language: true })
  .extend({
    email: z.string().nullable(),
    /** False for a helper, who has no account but can be put on a crew. */
    signsIn: z.boolean(),
  })
  .meta({ id: 'Teammate' });
export type Teammate = z.infer<typeof teammateSchema>;

export const newHelperSchema = z.object({ name: nameSchema });

export const signedInSchema = z.object({ token: z.string(), user: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const profileSchema = z.object({ name: nameSchema });

export const profileChangesSchema = profileSchema
  .extend({ language: userSchema.shape.language })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const teammateChangesSchema = profileSchema
  .extend({ role: roleSchema, active: z.boolean() })
  .partial();
export type TeammateChanges = z.infer<typeof teammateChangesSchema>;
