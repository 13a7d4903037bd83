import type { Company } from '../domain/accounts/company';
import type { Job } from '../domain/jobs/job';
import { printed } from '../domain/paperwork/printed';
import { getAgreedRoute } from '../domain/paperwork/route';
import type { Trip } from '../domain/schedule/trips';
import { html, type Html } from './html';
import { facts, page, typed } from './page';

interface DaySheets {
  company: Company;
  date: string;
  trucks: readonly { name: string; trips: readonly Trip<Job>[] }[];
  nameOf(userId: string): string;
}

const style = html`<style>
  .truck + .truck {
    break-before: page;
  }
  .truck > h2 {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
    font-size: 14pt;
  }
  .trip {
    padding: 9pt 0;
    border-bottom: 0.5pt solid #c3cede;
  }
  .trip h3 {
    margin-bottom: 5pt;
    font-size: 11.5pt;
  }
  .trip p {
    margin-top: 6pt;
  }
</style>`;

function stop({ job, split, phase, ...trip }: Trip<Job>, nameOf: DaySheets['nameOf']): Html {
  const { windowStart, windowEnd } = trip;
  const window = windowStart && windowEnd ? printed.window(windowStart, windowEnd) : 'No window';
  const crew = trip.crewIds.map((id) => (id === trip.leadId ? `${nameOf(id)} (lead)` : nameOf(id)));
  const route = getAgreedRoute(job);
  const places = {
    pickup: { label: 'Pick up at', value: route.origin, note: job.originAccess },
    delivery: { label: 'Deliver to', value: route.dest, note: job.destAccess },
  };
  return html`<div class="trip whole">
    <h3>${window} · Job #${job.number}${split && `, ${phase} only`}</h3>
    ${facts([
      { label: 'Customer', value: `${job.customerName}\n${job.customerPhone}` },
      ...(split ? [places[phase]] : [places.pickup, places.delivery]),
      { label: 'Crew', value: crew.join(', ') || 'None yet' },
      {
        label: 'Items and volume',
        value: `${printed.number(job.itemCount)} · ${printed.cuFt(job.totalCuFt)}`,
      },
      { label: 'Estimated time', value: printed.hours(trip.hours) },
    ])}
    ${job.notes && html`<p><strong>Instructions:</strong> ${typed(job.notes)}</p>`}
  </div>`;
}

/** Each truck's jobs in the order that it makes them, with a new page for each truck. */
export const daySheets = ({ company, date, trucks, nameOf }: DaySheets): string =>
  page({
    company,
    title: 'Day sheet',
    subtitle: printed.fullDate(date),
    style,
    body: html`${trucks.map(
      ({ name, trips }) =>
        html`<section class="truck">
          <h2><span>${name}</span> <span>${printed.fullDate(date)}</span></h2>
          ${trips.map((trip) => stop(trip, nameOf))}
        </section>`,
    )}`,
  });
