import { ceilingAtDelivery, formulaInWords } from './charges';
import { CHECKED, conditionOnPaper, itemList, LEGEND } from './inventory';
import { appliesTo, prefilledLading, type LadingField } from './ladingForm';
import { printed } from './printed';
import { DOCUMENT_TITLES } from './signedDocument';
import {
  passage,
  section,
  composeSnapshot,
  type Snapshot,
  type Part,
  type Stated,
} from './snapshot';
import type { Sources } from './sources';
import { valuationInWords, valuationOf } from './valuation';

const STATEMENT =
  'By signing, the customer and the carrier agree to this bill of lading and confirm that the ' +
  'inventory lists the goods loaded and their condition, except as the customer has noted.';

/** The form's sections. Numbers in comments are the items of 49 CFR 375.505(b). */
function formParts(sources: Sources): Part[] {
  const { job } = sources;
  const { quote } = job;
  const { formFields } = job.pickup;
  const prefilled = prefilledLading(sources);

  function field(name: LadingField, label: string, whenBlank = 'None'): Stated | false {
    if (!appliesTo(job.moveType, name)) return false;
    const was = prefilled[name];
    const value = formFields[name] ?? was;
    return { label, value: value || whenBlank, ...(value !== was && { was }) };
  }
  const ifGiven = (name: LadingField, label: string) => !!formFields[name] && field(name, label);

  return [
    section(
      'Customer',
      field('customerName', 'Name'), // 3
      field('customerPhone', 'Phones'),
      field('customerEmail', 'E-mail'),
      field('origin', 'From'),
      field('dest', 'To'),
      field('notify', 'Notify of charges'), // 5
    ),
    section(
      'Shipment',
      { label: 'Shipment number', value: String(job.number) }, // 16
      { label: 'Type of move', value: printed.moveType(job.moveType) },
      field('specialServices', 'Special services'), // 14
      field('agreedPickup', 'Agreed pickup'), // 6
      field('agreedDelivery', 'Agreed delivery'),
      field('actualPickup', 'Actual pickup date', 'Not yet picked up'), // 8
      field('guaranteedService', 'Guaranteed dates and per diem'), // 7
      field('minimumLoad', 'Minimum weight or volume'), // 14
    ),
    section(
      'Carrier',
      field('carrierName', 'Registered name'), // 1
      field('carrierAddress', 'Physical address', 'Not stated'),
      field('otherCarriers', 'Other carriers'), // 2
      field('vehicle', 'Vehicle', 'Not stated'), // 9
      field('crewLead', 'Crew lead', 'Not stated'),
    ),
    section(
      'Charges',
      {
        label: quote.binding ? 'Binding estimate' : 'Non-binding estimate',
        value: printed.money(quote.total),
      },
      { label: 'Based on', value: formulaInWords(quote) },
      {
        label: 'Estimated load',
        value: `${printed.cuFt(quote.totalCuFt)}, ${printed.lbs(quote.weightLbs)} at ${printed.lbs(quote.lbsPerCuFt)} a cubic foot`,
      },
      ifGiven('revisedTotal', 'Estimate as revised before loading'),
      field('paymentForms', 'Forms of payment accepted', 'Not stated'), // 4
      field('paymentTerms', 'Payment terms and minimum charges', 'As on the estimate'), // 10
      job.moveType === 'interstate' && {
        label: 'Most that will be demanded at delivery', // 11
        value: printed.money(ceilingAtDelivery(job)),
      },
    ),
    section(
      'Valuation',
      { label: 'Customer’s choice', value: valuationInWords(job) }, // 12
      valuationOf(job) !== 'released' && ifGiven('declaredValue', 'Declared value'),
      field('thirdPartyInsurance', 'Third-party insurance and premium'), // 13
    ),
  ];
}

/** The bill of lading with its inventory, which both sides sign at pickup. */
export function billOfLading(sources: Sources): Snapshot {
  const { job, company } = sources;
  const loaded = job.items.filter((item) => item.notPickedUpReason === null);
  const left = job.items.filter((item) => item.notPickedUpReason !== null);

  return composeSnapshot(company, {
    title: DOCUMENT_TITLES.pickup,
    jobNumber: job.number,
    parts: [
      ...formParts(sources),
      passage('Valuation statement', company.valuationStatement), // 12
      passage(
        'Attachments', // 15 and 17
        'The estimate and the inventory are attachments to this bill of lading. ' +
          'The services in the estimate are incorporated into it.',
      ),
      passage('Terms', company.terms),
      itemList('Inventory', loaded, {
        Loaded: ({ scanMethod }) => (scanMethod ? CHECKED[scanMethod] : 'Not yet'),
        'Condition at pickup': ({ condition }) => conditionOnPaper(condition),
      }),
      itemList('Not picked up', left, {
        Reason: (item) => item.notPickedUpReason ?? '',
      }),
      LEGEND,
      passage('Customer’s disagreement', job.pickup.formFields.customerRemarks),
    ],
    statement: STATEMENT,
  });
}
