/** Tells its listeners that something changed: once, however many changes were made in a row. */
export class Signal {
  /** How often they have been told. */
  count = 0;
  private readonly listeners = new Set<() => void>();
  private due = false;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly raise = (): void => {
    if (this.due) return;
    this.due = true;
    queueMicrotask(() => {
      this.due = false;
      this.count += 1;
      for (const listener of this.listeners) listener();
    });
  };
}
