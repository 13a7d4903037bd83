import type { ApiErrorBody, ErrorCode } from '../../domain/apiError';

/** No reply came, or the reply was not our server's. The request may or may not have been applied. */
export class Unreachable extends Error {
  constructor() {
    super('The server could not be reached.');
  }
}

/** Our server said no. */
export class Refused extends Error {
  readonly code: ErrorCode;
  readonly fields?: Record<string, string>;
  /** The newer record, with `version_conflict`. */
  readonly current?: unknown;

  constructor({ error, current }: ApiErrorBody) {
    super(error.message);
    this.code = error.code;
    this.fields = error.fields;
    this.current = current;
  }
}
