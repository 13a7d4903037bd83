import { z } from 'zod';
import { LIMITS } from '../limits';
import { sumExactly } from '../money';
import { problem } from '../problems';
import { dollarsSchema, nameSchema } from '../values';

export const feeSchema = z.object({ name: nameSchema, amount: dollarsSchema });
export type Fee = z.infer<typeof feeSchema>;

export const sumOfFees = (fees: readonly Fee[]): number =>
  sumExactly(fees.map((fee) => fee.amount));

export const feesSchema = z
  .array(feeSchema)
  .max(LIMITS.namedFees, problem('tooMany', { max: LIMITS.namedFees }))
  .refine((fees) => dollarsSchema.safeParse(sumOfFees(fees)).success, problem('feesTooHigh'));

interface Fees {
  flatFees: number;
  /** What `flatFees` is made of. Empty when it is one unnamed sum. */
  fees: Fee[];
}

export const feesAgree = ({ fees, flatFees }: Partial<Fees>): boolean =>
  !fees?.length || flatFees === undefined || sumOfFees(fees) === flatFees;

/** New names set the sum. A new sum alone drops names that no longer add up to it. */
export function settleFees(given: Partial<Fees>, before: Fees = { flatFees: 0, fees: [] }): Fees {
  if (given.fees?.length) return { flatFees: sumOfFees(given.fees), fees: given.fees };
  const { flatFees = before.flatFees, fees = before.fees } = given;
  return { flatFees, fees: feesAgree({ fees, flatFees }) ? fees : [] };
}
