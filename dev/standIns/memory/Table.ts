/** Rows by key. Each write leaves its undoing in the journal, for a rollback to play. */
export class Table<Row> {
  constructor(
    private readonly rows = new Map<string, Row>(),
    private readonly journal?: (() => void)[],
  ) {}

  /** The same rows, seen by one transaction. */
  within(journal: (() => void)[]): Table<Row> {
    return new Table(this.rows, journal);
  }

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  /** For a row that another row refers to. */
  at(key: string): Row {
    const row = this.get(key);
    if (!row) throw new Error(`No row has the key ${key}`);
    return row;
  }

  where(test: (row: Row) => boolean): Row[] {
    return [...this.rows.values()].filter(test);
  }

  put(key: string, row: Row | undefined): void {
    const before = this.get(key);
    const write = (value: Row | undefined) =>
      value ? this.rows.set(key, value) : this.rows.delete(key);
    this.journal?.push(() => write(before));
    write(row);
  }

  /** False if the key is taken. */
  insert(key: string, row: Row): boolean {
    if (this.rows.has(key)) return false;
    this.put(key, row);
    return true;
  }

  patch(key: string, changes: Partial<Row>): void {
    const row = this.get(key);
    if (row) this.put(key, { ...row, ...changes });
  }

  remove(test: (row: Row) => boolean): void {
    for (const [key, row] of this.rows) if (test(row)) this.put(key, undefined);
  }
}
