import { shiftDate } from '../../domain/calendar';
import { WIN_RATE_DAYS, winRatePct, type Pipeline } from '../../domain/estimates/pipeline';
import { wallClock } from '../../domain/zones';
import { readCompany } from '../companies/readCompany';
import type { View } from '../writes/work';

export async function readPipeline(view: View, now: Date): Promise<Pipeline> {
  const { estimates } = view.stores;
  const { id, timeZone } = await readCompany(view);
  const today = wallClock(now, timeZone).date;
  const thisMonth = { timeZone, date: `${today.slice(0, 'YYYY-MM'.length)}-01` };
  const lately = { timeZone, date: shiftDate(today, 1 - WIN_RATE_DAYS) };

  const [open, booked, won, lost] = await Promise.all([
    estimates.tally(id, ['draft', 'sent']),
    estimates.tally(id, ['accepted'], thisMonth),
    estimates.tally(id, ['accepted'], lately),
    estimates.tally(id, ['declined'], lately),
  ]);
  return {
    openValue: open.total,
    bookedThisMonth: booked.total,
    winRatePct: winRatePct(won.count, lost.count),
  };
}
