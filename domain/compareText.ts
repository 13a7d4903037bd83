/** Orders by code unit, as dates, times and folded names sort. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
