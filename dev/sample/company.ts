export const COMPANY = { name: 'Prairie Van Lines', timeZone: 'America/Chicago' };

export const CARRIER_DETAILS = {
  legalName: 'Prairie Van Lines, LLC',
  address: '4120 W Belmont Ave, Chicago, IL 60641',
  phone: '(312) 555-0100',
  usdotNumber: '0000000',
  stateNumber: 'IL 000000',
  paymentForms: 'Cash, certified check, Visa or Mastercard',
  terms: 'Sample text. A company enters its own terms in Settings.',
  valuationStatement: 'Sample text. A company enters its valuation statement in Settings.',
};

export const TRUCKS = [
  { name: 'Truck 1', capacityCuFt: 1700 },
  { name: 'Truck 2', capacityCuFt: 1700 },
  { name: 'Truck 3', capacityCuFt: 1200 },
  { name: 'Truck 4', capacityCuFt: 850 },
  { name: 'Sprinter', capacityCuFt: 450 },
];
