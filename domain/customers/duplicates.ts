import { nameWords } from '../search';
import { isFullPhone, phoneKey } from './phone';
import { nearSpellings } from './spelling';

export interface Contact {
  name: string;
  phone: string;
  email: string | null;
}

export type Likeness = 'phone' | 'email' | 'name';

/** The same words in any order, give or take one typo. A lone first name says too little. */
function soundsAlike(typedName: string, knownName: string): boolean {
  const [typed, known] = [nameWords(typedName), nameWords(knownName)];
  if (typed.length < 2 || typed.length !== known.length) return false;
  const [odd, ...moreOdd] = typed.filter((word) => !known.includes(word));
  const unmatched = known.filter((word) => !typed.includes(word));
  if (odd === undefined) return unmatched.length === 0;
  return moreOdd.length === 0 && nearSpellings(odd).some((word) => unmatched.includes(word));
}

/** Why someone being typed in may be a customer already, if there is a reason. */
export function likenessOf(typed: Contact, known: Contact): Likeness | undefined {
  if (isFullPhone(typed.phone) && phoneKey(typed.phone) === phoneKey(known.phone)) return 'phone';
  if (known.email && typed.email?.trim().toLowerCase() === known.email) return 'email';
  return soundsAlike(typed.name, known.name) ? 'name' : undefined;
}
