import type { Rates } from '../accounts/company';
import type { Truck } from '../accounts/truck';
import { LIMITS } from '../limits';
import { toHundredths } from '../money';
import { HOURS } from './estimate';
import type { Pace } from './rates';

const within = (min: number, max: number, value: number) => Math.min(max, Math.max(min, value));

export const suggestCrewSize = (cuFt: number, pace: Pace): number =>
  within(pace.smallestCrew, LIMITS.crew, Math.ceil(cuFt / pace.cuFtPerMover));

/** Handling and travel, rounded up to the half hour. */
export function suggestHours(cuFt: number, crewSize: number, pace: Pace): number {
  const cuFtPerHour = crewSize * pace.cuFtPerMoverHour;
  // In whole numbers, so that an exact half hour is never rounded up to the next.
  const work = toHundredths(cuFt) + toHundredths(pace.travelHours) * cuFtPerHour;
  return within(HOURS.min, HOURS.max, Math.ceil(work / (50 * cuFtPerHour)) / 2);
}

export const hourlyRateFor = (crewSize: number, rates: Rates): number =>
  rates.crewRates.find((rate) => rate.crewSize === crewSize)?.hourlyRate ?? rates.defaultHourlyRate;

/** The smallest truck in service that takes the fewest loads. */
export function suggestTruck(
  cuFt: number,
  trucks: readonly Truck[],
  pace: Pace,
): { truck: Truck; loads: number } | undefined {
  const loadsIn = ({ capacityCuFt }: Truck) =>
    Math.ceil((toHundredths(cuFt) * 100) / (toHundredths(capacityCuFt) * pace.truckFillPct));
  return trucks
    .filter((truck) => truck.active)
    .map((truck) => ({ truck, loads: Math.max(1, loadsIn(truck)) }))
    .sort((a, b) => a.loads - b.loads || a.truck.capacityCuFt - b.truck.capacityCuFt)[0];
}
