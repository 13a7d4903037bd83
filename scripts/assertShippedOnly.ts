const UNSHIPPED = /^(\.?\/)?(dev|test)\//;

/** Takes a bundle's sources, by their paths from the project's root. */
export function assertShippedOnly(paths: string[]): void {
  if (paths.length === 0) throw new Error('The bundle lists no sources to check.');
  const strays = paths.filter((path) => UNSHIPPED.test(path.replaceAll('\\', '/')));
  if (strays.length > 0) {
    throw new Error(`A production bundle holds files from dev/ or test/: ${strays.join(', ')}`);
  }
}
