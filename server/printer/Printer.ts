export interface Printer {
  /** Page size and margins come from the document's own `@page` rule. */
  toPdf(html: string): Promise<Buffer>;
  /** Why nothing can be printed at present, or null. */
  trouble(): string | null;
  close(): Promise<void>;
}
