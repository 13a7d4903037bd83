import { shiftDate } from '../../domain/calendar';
import type { JobSummary } from '../../domain/jobs/job';
import { asDeliveryFields } from '../../domain/schedule/trips';
import type { Page } from '../../domain/values';
import type { Office } from './Office';

/** Helpers, some days off, and a delivery of its own for the long haul that was loaded yesterday. */
export async function addRoster({ clerk, today, setClock }: Office): Promise<void> {
  setClock(Date.now());
  const dispatcher = clerk('Tom Becker');
  const day = (days: number) => shiftDate(today, days);

  for (const name of ['Eddie Park', 'Noah Fontaine']) {
    await clerk('Dana Whitlock').send('POST', '/users/helpers', { name });
  }
  await dispatcher.send('POST', '/time-off', {
    userId: clerk('Rosa Medina').id,
    from: day(3),
    to: day(6),
  });

  const loaded = await dispatcher.send<Page<JobSummary>>(
    'GET',
    `/jobs?status=picked_up&to=${day(-1)}`,
  );
  for (const job of loaded.items) {
    const delivery = asDeliveryFields({
      ...job,
      date: day(2),
      windowStart: '10:00',
      windowEnd: '12:00',
    });
    await dispatcher.send('PATCH', `/jobs/${job.id}`, { version: job.version, ...delivery });
  }
}
