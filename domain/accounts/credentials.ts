import { z } from 'zod';
import { problem } from '../problems';
import { emailSchema, nameSchema, text, verbatimText } from '../values';
import { roleSchema } from './user';

export const MIN_PASSWORD_LENGTH = 12;
export const CODE_LENGTH = 6;

const passwordSchema = verbatimText(1_000).min(1, { error: problem('required'), abort: true });

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  problem('passwordShort', { min: MIN_PASSWORD_LENGTH }),
);

const codeSchema = text(20)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), problem('code', { length: CODE_LENGTH }));

export const loginSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Login = z.infer<typeof loginSchema>;

export const registrationSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const mailedCodeSchema = z.object({ email: emailSchema, code: codeSchema });
export type MailedCode = z.infer<typeof mailedCodeSchema>;

/** With the password, only the caller's own registration of the address can be confirmed. */
export const verificationSchema = mailedCodeSchema.extend({ password: passwordSchema.optional() });
export type Verification = z.infer<typeof verificationSchema>;

export const inviteSchema = z.object({ email: emailSchema, role: roleSchema });
export type Invite = z.infer<typeof inviteSchema>;

export const joiningSchema = registrationSchema.extend(mailedCodeSchema.shape);
export type Joining = z.infer<typeof joiningSchema>;

export const forgotSchema = z.object({ email: emailSchema });

export const resetSchema = mailedCodeSchema.extend({ password: newPasswordSchema });
export type Reset = z.infer<typeof resetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
