import type { Failure } from '../sync/failure';

interface ReadResult {
  /** There is nothing to show yet, and a fetch is under way. */
  loading: boolean;
  /** Why there is nothing to show. A failed refresh of what is on show is not reported. */
  failure: Failure | null;
  /** Never rejects. */
  refresh(): Promise<void>;
}

export interface RecordResult<Data> extends ReadResult {
  data: Data | undefined;
}

export interface ListResult<Row> extends ReadResult {
  items: Row[];
  /** The rows are what the device had to hand, and the server's answer is on its way. */
  provisional?: boolean;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}
