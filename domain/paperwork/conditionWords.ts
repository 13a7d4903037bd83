import {
  DAMAGE,
  DAMAGE_CODES,
  LOCATIONS,
  PACKING,
  type Condition,
  type DamageCode,
  type DamageLocation,
  type Exception,
  type PackingCode,
} from '../field/condition';

export interface Vocabulary {
  damage(code: DamageCode): string;
  location(place: DamageLocation): string;
  packing(code: PackingCode): string;
  highValue: string;
}

const ON_PAPER: Vocabulary = {
  damage: (code) => DAMAGE[code],
  location: (place) => place,
  packing: (code) => PACKING[code],
  highValue: 'high value',
};

// As people say it: "top left corner", where the codes' own order would give "corner left top".
const SPOKEN_ORDER = [
  ...new Set<DamageLocation>([
    'inside',
    'top',
    'bottom',
    'front',
    'rear',
    'left',
    'right',
    'center',
    ...LOCATIONS,
  ]),
];

const asPhrase = (words: string) => words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();

/** "Scratched: front left leg" */
export function exceptionInWords({ damage, locations }: Exception, words = ON_PAPER): string {
  const kinds = DAMAGE_CODES.filter((code) => damage.includes(code)).map(words.damage);
  const places = SPOKEN_ORDER.filter((place) => locations.includes(place)).map(words.location);
  return asPhrase([kinds.join(', '), places.join(' ')].filter(Boolean).join(': '));
}

export function conditionInWords(condition: Condition | null, words = ON_PAPER): string[] {
  if (!condition) return [];
  return [
    condition.highValue ? asPhrase(words.highValue) : '',
    ...condition.exceptions.map((exception) => exceptionInWords(exception, words)),
    ...condition.packing.map((code) => asPhrase(words.packing(code))),
    condition.note,
  ].filter(Boolean);
}
