const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORTEST_FORGIVEN = 3;
const LONGEST_FORGIVEN = 24;

/** What may have been meant, had one letter been added, dropped, mistyped or swapped. */
export function nearSpellings(word: string): string[] {
  const letters = [...word];
  const { length } = letters;
  if (length < SHORTEST_FORGIVEN || length > LONGEST_FORGIVEN || /\d/.test(word)) return [];

  const near = new Set<string>();
  for (let at = 0; at <= length; at++) {
    const before = letters.slice(0, at).join('');
    const [here = '', next = '', ...others] = letters.slice(at);
    const rest = others.join('');
    near.add(before + next + rest).add(before + next + here + rest);
    for (const letter of ALPHABET) {
      near.add(before + letter + next + rest).add(before + letter + here + next + rest);
    }
  }
  near.delete(word);
  return [...near].filter((spelling) => spelling.length >= SHORTEST_FORGIVEN);
}
