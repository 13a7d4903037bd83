import type { TFunction } from 'i18next';

export function numberFormats(locale: string, t: TFunction) {
  const currency = { style: 'currency', currency: 'USD' } as const;
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const toTheCent = new Intl.NumberFormat(locale, currency);
  const toTheDollar = new Intl.NumberFormat(locale, {
    ...currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const measuredIn = (unit: 'cuFt' | 'lbs' | 'hours') => (value: number) =>
    `${plain.format(value)} ${t(`common.units.${unit}`)}`;

  return {
    number: (value: number) => plain.format(value),
    money: (dollars: number) => toTheCent.format(dollars),
    roundMoney: (dollars: number) => toTheDollar.format(dollars),
    percent: (outOfHundred: number) => `${plain.format(outOfHundred)}%`,
    cuFt: measuredIn('cuFt'),
    lbs: measuredIn('lbs'),
    hours: measuredIn('hours'),
    /** 45 min, or 2 h 5 min */
    duration: (minutes: number) =>
      t(minutes < 60 ? 'common.duration.minutes' : 'common.duration.hours', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      }),
  };
}
