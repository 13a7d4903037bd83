import { randomUUID } from 'node:crypto';
import type { EstimateFields } from '../../domain/estimates/estimate';
import { totalsOf } from '../../domain/estimates/price';
import { readCustomer } from '../customers/readCustomers';
import type { View } from '../writes/work';

/** What the server works out from an estimate's fields, whatever the client may have computed. */
export async function priced(view: View, fields: EstimateFields) {
  const customer = await readCustomer(view, fields.customerId);
  return {
    customerName: customer.name,
    lines: fields.lines.map((line) => ({ ...line, id: line.id ?? randomUUID() })),
    ...totalsOf(fields),
  };
}
