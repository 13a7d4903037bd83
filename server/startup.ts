/** A mistake in the set-up. It is shown as it stands, with no stack. */
export class StartupError extends Error {}

export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Starts a process's services, and stops them in good order on Ctrl-C or SIGTERM. */
export function runUntilStopped(start: () => Promise<() => Promise<void>>): void {
  start().then(
    (stop) => {
      let stopping: Promise<void> | undefined;
      const stopOnce = () => void (stopping ??= stop().then(() => process.exit()));
      process.on('SIGINT', stopOnce).on('SIGTERM', stopOnce);
    },
    (error: unknown) => {
      console.error(error instanceof StartupError ? error.message : error);
      process.exit(1);
    },
  );
}
