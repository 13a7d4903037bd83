import { dictionary } from '@zxcvbn-ts/language-common';

const LISTED = new Set(dictionary.passwords);

const RUNS = ['0123456789', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'].flatMap(
  (run) => [run.repeat(4), [...run].reverse().join('').repeat(4)],
);

/** What people add to a short password to make up its length: a count, a year, a mark. */
const PADDING = /(0?1(2(3(4(5(6(7(8(90?)?)?)?)?)?)?)?)?|(19|20)\d\d)?[!.?*#@$]{0,9}$/;

const isPlain = (text: string) =>
  text.length < 4 || LISTED.has(text) || RUNS.some((run) => run.includes(text));

/** Few listed passwords are long enough, so this also knows them padded or said over again. */
export function isCommonPassword(password: string): boolean {
  const whole = password.toLowerCase().trim();
  const unpadded = whole.replace(PADDING, '');
  return [whole, unpadded].some(
    (text) => isPlain(text) || isPlain(text.replace(/^(.+?)\1+$/s, '$1')),
  );
}
