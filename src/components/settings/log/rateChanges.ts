import type { TFunction } from 'i18next';
import type { Rates } from '../../../../domain/accounts/company';
import type { Formats } from '../../../localization/formats/createFormats';

/** Each rate that is given, by its label. */
function worded(rates: Partial<Rates>, t: TFunction, format: Formats): Map<string, string> {
  const figures: (readonly [string, number | undefined, (value: number) => string])[] = [
    [t('settings.rates.hourlyRate'), rates.defaultHourlyRate, format.money],
    [t('settings.rates.lbsPerCuFt'), rates.lbsPerCuFt, format.number],
    [t('pricing.pace.smallestCrew.label'), rates.smallestCrew, format.number],
    [t('pricing.pace.cuFtPerMover.label'), rates.cuFtPerMover, format.cuFt],
    [t('pricing.pace.cuFtPerMoverHour.label'), rates.cuFtPerMoverHour, format.cuFt],
    [t('pricing.pace.travelHours.label'), rates.travelHours, format.hours],
    [t('pricing.pace.truckFillPct.label'), rates.truckFillPct, format.percent],
    ...(rates.crewRates ?? []).map(
      ({ crewSize, hourlyRate }) =>
        [t('settings.log.crewOf', { size: crewSize }), hourlyRate, format.money] as const,
    ),
  ];
  return new Map(
    figures.flatMap(([label, value, write]) =>
      value === undefined ? [] : [[label, write(value)] as const],
    ),
  );
}

/** One line for each rate that differs. */
export function rateChanges(
  change: Record<'from' | 'to', Partial<Rates>>,
  t: TFunction,
  format: Formats,
): string[] {
  const [before, after] = [worded(change.from, t, format), worded(change.to, t, format)];
  const none = t('settings.log.noRate');
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((rate) => ({ rate, from: before.get(rate) ?? none, to: after.get(rate) ?? none }))
    .filter(({ from, to }) => from !== to)
    .map((line) => t('settings.log.rateChange', line));
}
