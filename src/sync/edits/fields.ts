import type { CustomerFields } from '../../../domain/customers/customer';
import type { EstimateFields } from '../../../domain/estimates/estimate';
import type { JobChanges } from '../../../domain/jobs/edit';
import { sameJson } from '../memo';
import type { EditInput } from './define';

type RecordField = keyof CustomerFields | keyof EstimateFields | keyof JobChanges;

/** Every field that a person may be asked about, and the kind of value it holds. */
export const FIELD_TYPES = {
  status: 'status',
  name: 'text',
  phone: 'text',
  email: 'text',
  customerId: 'customer',
  moveDate: 'date',
  date: 'date',
  originAddress: 'text',
  origin: 'text',
  originAccess: 'text',
  destAddress: 'text',
  dest: 'text',
  destAccess: 'text',
  moveType: 'moveType',
  truckId: 'truck',
  crewIds: 'crew',
  leadId: 'person',
  windowStart: 'time',
  windowEnd: 'time',
  deliveryDate: 'date',
  deliveryTruckId: 'truck',
  deliveryCrewIds: 'crew',
  deliveryLeadId: 'person',
  deliveryWindowStart: 'time',
  deliveryWindowEnd: 'time',
  lines: 'lines',
  putItems: 'lines',
  removeItemIds: 'itemIds',
  itemCount: 'number',
  hourlyRate: 'money',
  hours: 'number',
  crewSize: 'number',
  fees: 'fees',
  flatFees: 'money',
  discountPct: 'percent',
  lbsPerCuFt: 'number',
  binding: 'choice',
  notes: 'text',
  text: 'text',
  reason: 'text',
  decision: 'choice',
} as const satisfies Record<RecordField, string> & Record<string, string>;

export type FieldName = keyof typeof FIELD_TYPES;
export type FieldType = (typeof FIELD_TYPES)[FieldName];

const FIELD_NAMES = Object.keys(FIELD_TYPES) as FieldName[];

export const fieldsIn = (values: object): FieldName[] =>
  FIELD_NAMES.filter((field) => field in values);

/** What an edit remembers of the record it was made on, to tell later what someone else changed. */
export const seenOf = (record: object): EditInput =>
  Object.fromEntries(Object.entries(record).filter(([field]) => field in FIELD_TYPES));

export const without = (input: EditInput, fields: readonly string[]): EditInput =>
  Object.fromEntries(Object.entries(input).filter(([field]) => !fields.includes(field)));

/** Lays an edit beside the newer record that it met. */
export function compare({ input, seen }: Record<'input' | 'seen', EditInput>, current: EditInput) {
  const theirs = fieldsIn(seen).filter((field) => !sameJson(seen[field], current[field]));
  return {
    contested: fieldsIn(input)
      .filter((field) => field in current && !sameJson(input[field], current[field]))
      .map((field) => ({ field, bothChanged: theirs.includes(field) })),
    onlyMine: fieldsIn(input).filter((field) => !(field in current)),
    onlyTheirs: theirs.filter((field) => !(field in input)),
  };
}
