export const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

export const sameJson = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

/** Keeps the last result for each key, so that a screen is handed the same object until it changes. */
export class Memo<Result> {
  private readonly last = new Map<string, { inputs: unknown[]; result: Result }>();

  get(
    key: string,
    inputs: unknown[],
    compute: (previous: Result | undefined, previousInputs: unknown[]) => Result,
  ): Result {
    const last = this.last.get(key);
    if (last && sameItems(last.inputs, inputs)) return last.result;
    const result = compute(last?.result, last?.inputs ?? []);
    this.last.set(key, { inputs, result });
    return result;
  }
}
