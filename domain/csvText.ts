// A spreadsheet would run these as a formula, drop their leading zero or round them. Apostrophes
// already in front count too, or taking one off again would change the text.
const MISREAD = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r\n]|0\d+$|\d{12,}$)/;

/** Marks text that a spreadsheet would not leave alone, with the apostrophe that they all know. */
export const keptAsText = (text: string): string => (MISREAD.test(text) ? `'${text}` : text);

export const withoutTextMark = (cell: string): string =>
  cell.startsWith("'") && MISREAD.test(cell) ? cell.slice(1) : cell;
