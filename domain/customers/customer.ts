import { z } from 'zod';
import { problem } from '../problems';
import { looksLikePhone } from '../search';
import {
  emailSchema,
  idSchema,
  nameSchema,
  noteSchema,
  requiredText,
  versionedSchema,
} from '../values';
import { isFullPhone } from './phone';

const phoneSchema = requiredText(50).refine(isFullPhone, problem('phone'));

const optionalEmailSchema = z
  .string()
  .nullable()
  .transform((email) => email?.trim() || null)
  .pipe(emailSchema.nullable());

export const customerFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  email: optionalEmailSchema,
  notes: noteSchema,
});
export type CustomerFields = z.infer<typeof customerFieldsSchema>;
export type CustomerChanges = Partial<CustomerFields>;

export const newCustomerSchema = customerFieldsSchema.extend({
  id: idSchema.optional(),
  email: optionalEmailSchema.default(null),
  notes: noteSchema.default(''),
});
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerEditSchema = customerFieldsSchema.partial().extend(versionedSchema.shape);
export type CustomerEdit = z.infer<typeof customerEditSchema>;

export const customerSchema = customerFieldsSchema
  .extend({
    id: z.string(),
    companyId: z.string(),
    email: z.string().nullable(),
    jobCount: z.number(),
    createdAt: z.string(),
    version: z.number(),
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;

/** Puts what was searched for into the field that it belongs in, to start a new customer from. */
export function fieldsFromSearch(search: string): CustomerChanges {
  const typed = search.trim();
  if (typed.includes('@')) return { email: typed };
  return looksLikePhone(typed) ? { phone: typed } : { name: typed };
}
