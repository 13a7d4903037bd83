import { z } from 'zod';
import { decimal, idSchema, nameSchema } from '../values';

export const truckFieldsSchema = z.object({ name: nameSchema, capacityCuFt: decimal(1, 10_000) });

export const newTruckSchema = truckFieldsSchema.extend({ id: idSchema.optional() });
export type NewTruck = z.infer<typeof newTruckSchema>;

export const truckChangesSchema = truckFieldsSchema.extend({ active: z.boolean() }).partial();
export type TruckChanges = z.infer<typeof truckChangesSchema>;

export const truckSchema = truckFieldsSchema
  .extend({ id: z.string(), companyId: z.string(), active: z.boolean() })
  .meta({ id: 'Truck' });
export type Truck = z.infer<typeof truckSchema>;
