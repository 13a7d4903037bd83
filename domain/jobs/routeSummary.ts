/** Captures the town before a state code, as in "…, Oak Park, IL 60304" or "…, Oak Park IL 60304". */
const TOWN_PATTERN =
  /,\s*([^,\d]+?)(?:,\s*[a-z]{2}(?:,?\s+[\d-]{5,10})?|\s+[a-z]{2}\s+[\d-]{5,10})(?:,\s*USA)?$/i;
const HOUSE_NUMBER_PATTERN = /^\d+[a-z]?\s+/i;

const findTown = (address: string) => TOWN_PATTERN.exec(address)?.[1];

function getStreetName(address: string): string {
  const [firstLine = address] = address.split(',');
  return firstLine.replace(HOUSE_NUMBER_PATTERN, '');
}

/** Short names for the ends of a move: the towns if they differ, and otherwise the streets. */
export function summarizeRoute({ origin, dest }: { origin: string; dest: string }) {
  const originTown = findTown(origin);
  const destinationTown = findTown(dest);
  if (originTown && destinationTown && originTown.toLowerCase() !== destinationTown.toLowerCase()) {
    return { origin: originTown, destination: destinationTown };
  }
  return { origin: getStreetName(origin), destination: getStreetName(dest) };
}
