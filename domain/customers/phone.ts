import { digitsOf } from '../search';

const SHORTEST_PHONE = 7;

export const isFullPhone = (phone: string): boolean => digitsOf(phone).length >= SHORTEST_PHONE;

const NORTH_AMERICAN = /(?:\+?1[\s.-]*)?\(?[2-9]\d\d[\s)./‐-―-]*\d{3}[\s.‐-―-]*\d{4}(?!\d)/g;

/** Their length is fixed, so they can be told from whatever digits follow. */
export const americanNumbersIn = (text: string): string[] => text.match(NORTH_AMERICAN) ?? [];

/** The first number in a field, without a label before it or an extension or remark after it. */
export function dialable(phone: string): string {
  const run = phone.match(/\+?\d[\d\s()./‐-―-]*/g)?.find(isFullPhone) ?? phone;
  const [american] = americanNumbersIn(run);
  const number = american && run.startsWith(american) ? american : run;
  return (number.startsWith('+') ? '+' : '') + digitsOf(number);
}

/** The same for every way of writing one number. */
export const phoneKey = (phone: string): string =>
  digitsOf(dialable(phone)).replace(/^1(?=\d{10}$)/, '');

/** Groups a North American number for display. Any other text is returned as it is. */
export const formatPhone = (phone: string): string =>
  phone.replace(/^(?:\+?1[ .-]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/, '($1) $2-$3');
