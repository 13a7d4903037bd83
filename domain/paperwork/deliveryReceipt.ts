import { handlingOf, isPartOf } from '../field/work';
import type { Item } from '../jobs/item';
import type { Job } from '../jobs/job';
import { sumExactly } from '../money';
import { assignmentOf } from '../schedule/trips';
import { agreedTotal, chargesFor, formulaInWords } from './charges';
import { CHECKED, conditionOnPaper, itemList, LEGEND } from './inventory';
import { printed } from './printed';
import { getAgreedRoute } from './route';
import { DOCUMENT_TITLES, signedDocumentOf } from './signedDocument';
import { passage, section, composeSnapshot, type Snapshot, type Part } from './snapshot';
import { nameIn, type Sources } from './sources';

const STATEMENT =
  'By signing, the customer and the carrier confirm that the goods listed were delivered, with ' +
  'any loss or damage as noted. This receipt does not release the carrier from liability.';

function shipmentPart({ job, company, team, trucks }: Sources): Part {
  const { truckId, leadId, crewIds } = assignmentOf(job, 'delivery');
  const route = getAgreedRoute(job);
  const stated = (label: string, value: string) => value !== '' && { label, value };
  const at = (instant: string | null) =>
    instant ? printed.timestamp(instant, company.timeZone) : '';
  return section(
    'Shipment',
    stated('Customer', job.pickup.formFields.customerName ?? job.customerName),
    stated('From', route.origin),
    stated('To', route.dest),
    stated('Arrived for pickup', at(job.pickup.arrivedAt)),
    stated('Loaded', at(job.pickup.finishedAt)),
    stated('Arrived for delivery', at(job.delivery.arrivedAt)),
    stated('Shipment number', String(job.number)),
    stated('Vehicle', nameIn(trucks, truckId)),
    stated('Crew lead', nameIn(team, leadId ?? crewIds[0])),
  );
}

function chargesPart(job: Job): Part {
  const { quote } = job;
  const { hours } = job.delivery;
  if (!hours) return passage('Hours and charges', 'The hours have not been confirmed.');
  const { total, atTheDoor } = chargesFor(job, hours.actual);
  const later = sumExactly([total, -(atTheDoor ?? total)]);
  return section(
    'Hours and charges',
    { label: 'Hours estimated', value: printed.hours(quote.hours) },
    { label: 'Hours on the clock, less breaks', value: printed.hours(hours.suggested) },
    { label: 'Hours confirmed by the crew lead', value: printed.hours(hours.actual) },
    {
      label: quote.binding ? 'Binding estimate' : 'Non-binding estimate',
      value: printed.money(agreedTotal(job)),
    },
    {
      label: 'Charged as',
      value: quote.binding
        ? 'The binding estimate, whatever the hours'
        : formulaInWords({ ...quote, hours: hours.actual }),
    },
    { label: 'Total charges', value: printed.money(total), strong: true },
    atTheDoor !== null && {
      label: 'Most that may be asked at delivery',
      value: printed.money(atTheDoor),
      strong: true,
    },
    later > 0 && { label: 'To be billed later', value: printed.money(later) },
  );
}

const atDelivery = (item: Item) => handlingOf(item, 'delivery');

/** The delivery receipt, which both sides sign at the destination. */
export function deliveryReceipt(sources: Sources): Snapshot {
  const { job, company } = sources;
  const items = job.items.filter((item) => isPartOf('delivery', item));
  const delivered = items.filter((item) => atDelivery(item).scanned);
  const missing = items.filter((item) => !atDelivery(item).scanned);
  const damaged = items.filter((item) => atDelivery(item).condition);
  const asItLeft = { 'Condition at pickup': (item: Item) => conditionOnPaper(item.condition) };
  const lading = signedDocumentOf(job, 'pickup');

  return composeSnapshot(company, {
    title: DOCUMENT_TITLES.delivery,
    jobNumber: job.number,
    parts: [
      // First, so that the signer sees any loss or damage without scrolling.
      section(
        'Goods',
        { label: 'Items delivered', value: `${delivered.length} of ${items.length}` },
        { label: 'Items missing', value: String(missing.length || 'None') },
        { label: 'Items with new damage or a note', value: String(damaged.length || 'None') },
      ),
      shipmentPart(sources),
      chargesPart(job),
      itemList('Missing', missing, {
        ...asItLeft,
        'What is known': (item) => atDelivery(item).absentReason ?? 'Not unloaded',
      }),
      itemList('New damage', damaged, {
        ...asItLeft,
        'Noted at delivery': (item) => conditionOnPaper(atDelivery(item).condition),
      }),
      passage('Loss or damage noted by the customer', job.delivery.formFields.customerRemarks),
      itemList('Delivered', delivered, {
        Unloaded: (item) => CHECKED[atDelivery(item).scanMethod ?? 'manual'],
        ...asItLeft,
      }),
      LEGEND,
      passage(
        'Bill of lading',
        lading && `The goods were loaded under the bill of lading with SHA-256\n${lading.hash}`,
      ),
    ],
    statement: STATEMENT,
  });
}
