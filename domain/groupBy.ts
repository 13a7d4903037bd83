/** `Map.groupBy`, which Hermes and Node 20 lack. Groups and their members keep their order. */
export function groupBy<Member, Key>(members: readonly Member[], keyOf: (member: Member) => Key) {
  const groups = new Map<Key, [Member, ...Member[]]>();
  for (const member of members) {
    const key = keyOf(member);
    const group = groups.get(key);
    if (group) group.push(member);
    else groups.set(key, [member]);
  }
  return groups;
}
