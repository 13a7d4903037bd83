/** What labels are printed on. All lengths are in inches. */
export interface Stock {
  page: { width: number; height: number };
  width: number;
  height: number;
  across: number;
  down: number;
  left: number;
  top: number;
  pitchAcross: number;
}

const LETTER = { page: { width: 8.5, height: 11 }, top: 0.5 };

const roll = (width: number, height: number): Stock => ({
  page: { width, height },
  width,
  height,
  across: 1,
  down: 1,
  left: 0,
  top: 0,
  pitchAcross: width,
});

export const STOCK_NAMES = ['avery5160', 'avery5163', 'smallRoll', 'largeRoll'] as const;
export type StockName = (typeof STOCK_NAMES)[number];

export const STOCKS: Record<StockName, Stock> = {
  avery5160: {
    ...LETTER,
    width: 2.625,
    height: 1,
    across: 3,
    down: 10,
    left: 0.1875,
    pitchAcross: 2.75,
  },
  avery5163: {
    ...LETTER,
    width: 4,
    height: 2,
    across: 2,
    down: 5,
    left: 0.15625,
    pitchAcross: 4.1875,
  },
  smallRoll: roll(2.25, 1.25),
  largeRoll: roll(4, 2),
};

export const labelsOnPage = ({ across, down }: Stock): number => across * down;

/** Places are counted from 0, row by row. */
export const cornerOf = (stock: Stock, place: number) => ({
  left: stock.left + (place % stock.across) * stock.pitchAcross,
  top: stock.top + Math.floor(place / stock.across) * stock.height,
});

export interface Placed<Label> {
  label: Label;
  left: number;
  top: number;
}

/** `startAt`, from 1, is the first label that is still on a part-used sheet. */
export function layOut<Label>(
  labels: readonly Label[],
  stock: Stock,
  startAt = 1,
): Placed<Label>[][] {
  const size = labelsOnPage(stock);
  const pages: Placed<Label>[][] = [];
  labels.forEach((label, index) => {
    const place = index + Math.min(startAt, size) - 1;
    (pages[Math.floor(place / size)] ??= []).push({ label, ...cornerOf(stock, place % size) });
  });
  return pages;
}
