import type { TimeOff } from '../../domain/schedule/timeOff';

export interface TimeOffRow extends TimeOff {
  companyId: string;
}

export interface TimeOffStore {
  /** All that has not ended before `from`, the earliest first. */
  list(companyId: string, from: string): Promise<TimeOff[]>;
  add(timeOff: TimeOffRow): Promise<void>;
  remove(companyId: string, id: string): Promise<TimeOff | undefined>;
}
