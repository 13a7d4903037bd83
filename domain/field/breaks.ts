import type { Fact } from './entry';
import type { Break, PhaseRecord } from './phaseRecord';

export const openBreak = ({ breaks }: PhaseRecord): Break | undefined =>
  breaks.find(({ endedAt }) => endedAt === null);

export const breaksEndedAt = ({ breaks }: PhaseRecord, at: string): Break[] =>
  breaks.map(({ startedAt, endedAt }) => ({ startedAt, endedAt: endedAt ?? at }));

/** Goes before a scan or an arrival, to end a break that nobody remembered to end. */
export const backAtWork = (record: PhaseRecord): Fact[] =>
  openBreak(record) ? [{ type: 'break_ended' }] : [];
