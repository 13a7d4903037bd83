import { z } from 'zod';
import { problem } from '../problems';
import { digitsOf } from '../search';
import {
  emailSchema,
  idSchema,
  nameSchema,
  noteSchema,
  requiredText,
  versionedSchema,
} from '../values';

const SHORTEST_PHONE = 7;

export const phoneSchema = requiredText(50).refine(
  (phone) => digitsOf(phone).length >= SHORTEST_PHONE,
  problem('phone'),
);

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
