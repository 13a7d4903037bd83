import { nearSpellings } from '../customers/spelling';
import { foldText } from '../search';
import type { CubeItem, CubeRoom } from './cubeSheet';
import { replaceSynonyms, SYNONYMS } from './synonyms';

const COMMON_FURNITURE = 9;
const COMMON_BOXES = 2;
/** A shorter word is often one edit from an unrelated item, as "cable" is from "table". */
const MIN_TYPO_WORD_LENGTH = 6;
const NO_MATCH = Infinity;

function withoutRepeats(items: readonly CubeItem[]): CubeItem[] {
  return [...new Map(items.map((item) => [`${item.cuFt} ${item.name}`, item])).values()];
}

const splitWords = (text: string) => text.split(/[\s,]+/).filter(Boolean);

/** Maps a plural or a typo to a word in `vocabulary`. A part of a known word is left as it is. */
function correctWord(word: string, vocabulary: readonly string[]): string {
  if (vocabulary.some((knownWord) => knownWord.includes(word))) return word;
  const candidates = new Set([
    word.replace(/s$/, ''),
    word.replace(/es$/, ''),
    ...(word.length >= MIN_TYPO_WORD_LENGTH ? nearSpellings(word) : []),
  ]);
  return vocabulary.find((knownWord) => candidates.has(knownWord)) ?? word;
}

/** Lower is closer: for "box", a box ranks before a box spring. */
function rankMatch(foldedName: string, words: readonly string[]): number {
  if (!words.every((word) => foldedName.includes(word))) return NO_MATCH;
  const [firstWord] = words;
  const [kind = ''] = foldedName.split(',');
  if (kind === firstWord || kind === words.join(' ')) return 0;
  if (kind.endsWith(` ${firstWord}`)) return 1;
  return ` ${kind}`.includes(` ${firstWord}`) ? 2 : 3;
}

/** Items from any room that match every word of `query` or of its synonym, the closest first. */
export function searchCubeSheet(rooms: readonly CubeRoom[], query: string): CubeItem[] {
  const typedWords = splitWords(foldText(query));
  if (typedWords.length === 0) return [];
  const entries = withoutRepeats([
    ...itemsForEveryRoom(rooms),
    ...rooms.flatMap((room) => room.items),
  ]).map((item) => ({ item, foldedName: foldText(item.name) }));

  const vocabulary = [...entries.map(({ foldedName }) => foldedName), ...SYNONYMS].flatMap(
    splitWords,
  );
  const words = typedWords.map((word) => correctWord(word, vocabulary));
  const synonymWords = splitWords(replaceSynonyms(words.join(' ')));
  return entries
    .map(({ item, foldedName }) => ({
      item,
      rank: Math.min(rankMatch(foldedName, words), rankMatch(foldedName, synonymWords)),
    }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

export const itemsForEveryRoom = (rooms: readonly CubeRoom[]): CubeItem[] =>
  rooms.filter((room) => room.everyRoom).flatMap((room) => room.items);

/** What to offer in a room of the home. "Bedroom 2" and "Guest bedroom" are both a Bedroom. */
export function itemsOfferedIn(rooms: readonly CubeRoom[], roomName: string) {
  const [closest] = rooms
    .filter((room) => !room.everyRoom && foldText(roomName).includes(foldText(room.name)))
    .sort((a, b) => b.name.length - a.name.length);
  const furniture = closest?.items ?? [];
  const boxes = itemsForEveryRoom(rooms);
  const common = [...furniture.slice(0, COMMON_FURNITURE), ...boxes];
  return {
    common: withoutRepeats(common).slice(0, COMMON_FURNITURE + COMMON_BOXES),
    all: withoutRepeats([...furniture, ...boxes]),
  };
}
