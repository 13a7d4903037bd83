import { z } from 'zod';
import { LIMITS } from '../limits';
import { problem } from '../problems';
import { decimal, hourlyRateSchema, wholeNumber } from '../values';

export const crewSizeSchema = wholeNumber(1, LIMITS.crew);

const crewRateSchema = z.object({ crewSize: crewSizeSchema, hourlyRate: hourlyRateSchema });
export type CrewRate = z.infer<typeof crewRateSchema>;

export const crewRatesSchema = z
  .array(crewRateSchema)
  .max(LIMITS.crew, { error: problem('tooMany', { max: LIMITS.crew }), abort: true })
  .superRefine((rates, context) =>
    rates.forEach(({ crewSize }, index) => {
      if (rates.findIndex((rate) => rate.crewSize === crewSize) === index) return;
      context.addIssue({
        code: 'custom',
        path: [index, 'crewSize'],
        message: problem('crewRepeated'),
      });
    }),
  );

/** How the company's crews work, from which an estimate's hours, crew and truck are suggested. */
export const paceSchema = z.object({
  smallestCrew: crewSizeSchema,
  cuFtPerMover: wholeNumber(50, 5_000),
  /** Loading and unloading together. */
  cuFtPerMoverHour: wholeNumber(5, 500),
  travelHours: decimal(0, 12),
  truckFillPct: wholeNumber(50, 100),
});
export type Pace = z.infer<typeof paceSchema>;

export const STARTING_PACE: Pace = {
  smallestCrew: 2,
  cuFtPerMover: 300,
  cuFtPerMoverHour: 50,
  travelHours: 1,
  truckFillPct: 90,
};
