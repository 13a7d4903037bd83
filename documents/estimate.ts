import type { Company } from '../domain/accounts/company';
import type { Customer } from '../domain/customers/customer';
import type { EstimateFields } from '../domain/estimates/estimate';
import { linesByRoom } from '../domain/estimates/inventory';
import { countItems, priceOf, totalsOf, volumeOf } from '../domain/estimates/price';
import { printed } from '../domain/paperwork/printed';
import { html, type Html } from './html';
import { facts, page, typed } from './page';

interface EstimateSources {
  estimate: EstimateFields;
  customer: Pick<Customer, 'name'> & Partial<Pick<Customer, 'phone' | 'email'>>;
  company: Company;
  /** The day it is dated, YYYY-MM-DD. */
  date: string;
}

const STYLE = html`<style>
  .facts em {
    color: inherit;
    font-style: normal;
  }
  .total td {
    padding-block: 6pt;
    border: 0;
    background: #ffe9e4;
    font-size: 13pt;
    font-weight: bold;
  }
  .rooms {
    columns: 2;
    column-gap: 18pt;
  }
  .rooms table {
    margin-bottom: 8pt;
    break-inside: avoid;
  }
  .rooms th:first-child {
    color: inherit;
    font-size: 9pt;
    white-space: normal;
  }
  .rooms .figure {
    width: 36pt;
  }
</style>`;

const charge = (what: string, amount: string): Html =>
  html`<tr>
    <td>${what}</td>
    <td class="figure">${amount}</td>
  </tr>`;

function charges(estimate: EstimateFields): Html {
  const { hours, hourlyRate, crewSize, flatFees, fees = [], discountPct } = estimate;
  const { labor, subtotal, discount, total } = priceOf(estimate);
  const crew = `${crewSize} ${crewSize === 1 ? 'mover' : 'movers'}`;
  const work = `${crew}, ${printed.hours(hours)} at ${printed.money(hourlyRate)} an hour`;
  return html`<table class="whole">
    ${charge(work, printed.money(labor))}
    ${fees.map(({ name, amount }) => charge(name, printed.money(amount)))}
    ${fees.length === 0 && flatFees > 0 && charge('Flat fees', printed.money(flatFees))}
    ${
      discountPct > 0 && [
        charge('Subtotal', printed.money(subtotal)),
        charge(`Discount, ${printed.number(discountPct)}%`, `−${printed.money(discount)}`),
      ]
    }
    <tr class="total">
      <td>${estimate.binding ? 'Total' : 'Estimated total'}</td>
      <td class="figure">${printed.money(total)}</td>
    </tr>
  </table>`;
}

const room = ([name, lines]: [string, EstimateFields['lines']]): Html =>
  html`<table>
    <thead>
      <tr>
        <th>${name || 'Items'}</th>
        <th class="figure">Qty</th>
        <th class="figure">Cu ft</th>
      </tr>
    </thead>
    ${lines.map(
      (line) =>
        html`<tr>
          <td>${line.name}</td>
          <td class="figure">${line.qty}</td>
          <td class="figure">${printed.number(volumeOf([line]))}</td>
        </tr>`,
    )}
  </table>`;

const section = (title: string, text: string) =>
  text &&
  html`<h2>${title}</h2>
    <p>${typed(text)}</p>`;

export const estimateFileName = ({ customer, date }: EstimateSources): string =>
  `Estimate ${date} ${customer.name}`
    .replace(/[\s\\/:*?"<>|]+/g, ' ')
    .slice(0, 80)
    .trim();

export function estimateDocument({ estimate, customer, company, date }: EstimateSources): string {
  const { lines } = estimate;
  const { totalCuFt, weightLbs } = totalsOf(estimate);
  const contact = [customer.name, customer.phone, customer.email].filter(Boolean).join('\n');
  const itemCount = countItems(lines);

  return page({
    company,
    title: estimate.binding ? 'Binding estimate' : 'Non-binding estimate',
    subtitle: printed.date(date),
    style: STYLE,
    body: html`<h2>Your move</h2>
      ${facts([
        { label: 'Prepared for', value: contact },
        { label: 'From', value: estimate.originAddress, note: estimate.originAccess },
        { label: 'To', value: estimate.destAddress, note: estimate.destAccess },
        {
          label: 'Move date',
          value: printed.fullDate(estimate.moveDate),
          note: `${printed.moveType(estimate.moveType)} move`,
        },
        {
          label: 'Volume',
          value: printed.cuFt(totalCuFt),
          note: `${printed.number(itemCount)} ${itemCount === 1 ? 'item' : 'items'}`,
        },
        {
          label: 'Estimated weight',
          value: printed.lbs(weightLbs),
          note: `At ${printed.lbs(estimate.lbsPerCuFt)} per cu ft`,
        },
      ])}
      <h2>Price</h2>
      ${charges(estimate)}
      ${
        lines.length > 0 &&
        html`<h2>Inventory</h2>
          <div class="rooms">${[...linesByRoom(lines)].map(room)}</div>`
      }
      ${section('Forms of payment', company.paymentForms)}
      ${section('Valuation', company.valuationStatement)} ${section('Terms', company.terms)}`,
  });
}
