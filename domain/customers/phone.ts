import { digitsOf } from '../search';

const SHORTEST_PHONE = 7;

export const isFullPhone = (phone: string): boolean => digitsOf(phone).length >= SHORTEST_PHONE;

/** The first number in a field, without a label before it or an extension or remark after it. */
export function dialable(phone: string): string {
  const number = phone.match(/\+?\d[\d\s().‐-―-]*/g)?.find(isFullPhone) ?? phone;
  return (number.startsWith('+') ? '+' : '') + digitsOf(number);
}

/** The same for every way of writing one number. */
export const phoneKey = (phone: string): string =>
  digitsOf(dialable(phone)).replace(/^1(?=\d{10}$)/, '');
