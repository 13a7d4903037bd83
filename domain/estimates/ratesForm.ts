import { z } from 'zod';
import { ratesSchema, type Rates } from '../accounts/company';
import { typedMoney, typedNumber, typedPercent } from '../typedNumber';
import { hourlyRateSchema } from '../values';
import { crewSizeSchema } from './rates';

const { shape } = ratesSchema;

export const typedRatesSchema = z.object({
  defaultHourlyRate: typedMoney(shape.defaultHourlyRate),
  lbsPerCuFt: typedNumber(shape.lbsPerCuFt),
  crewRates: z
    .array(
      z.object({ crewSize: typedNumber(crewSizeSchema), hourlyRate: typedMoney(hourlyRateSchema) }),
    )
    .pipe(shape.crewRates),
  smallestCrew: typedNumber(shape.smallestCrew),
  cuFtPerMover: typedNumber(shape.cuFtPerMover),
  cuFtPerMoverHour: typedNumber(shape.cuFtPerMoverHour),
  travelHours: typedNumber(shape.travelHours, 0),
  truckFillPct: typedPercent(shape.truckFillPct),
});
export type TypedRates = z.input<typeof typedRatesSchema>;

export const typedRatesOf = (rates: Rates): TypedRates => ({
  defaultHourlyRate: rates.defaultHourlyRate.toFixed(2),
  lbsPerCuFt: String(rates.lbsPerCuFt),
  crewRates: [...rates.crewRates]
    .sort((a, b) => a.crewSize - b.crewSize)
    .map(({ crewSize, hourlyRate }) => ({
      crewSize: String(crewSize),
      hourlyRate: hourlyRate.toFixed(2),
    })),
  smallestCrew: String(rates.smallestCrew),
  cuFtPerMover: String(rates.cuFtPerMover),
  cuFtPerMoverHour: String(rates.cuFtPerMoverHour),
  travelHours: String(rates.travelHours),
  truckFillPct: String(rates.truckFillPct),
});
