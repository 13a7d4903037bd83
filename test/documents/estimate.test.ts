import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateDocument, estimateFileName } from '../../documents/estimate';
import { BLANK_ESTIMATE } from '../../domain/estimates/form';
import { startingCompany } from '../../server/companies/createCompany';
import { anyCharges, asDollars, asNumbers, exactTotal } from '../support/prices';

const TERMS = {
  hourlyRate: 150,
  hours: 4,
  crewSize: 2,
  flatFees: 0,
  discountPct: 0,
  lbsPerCuFt: 7,
};

const sources = (fields, name = 'Elena Vasquez') => ({
  estimate: { ...BLANK_ESTIMATE, ...TERMS, moveDate: '2027-05-29', ...fields },
  customer: { name },
  company: startingCompany({ name: 'Prairie Van Lines', timeZone: 'America/Chicago' }),
  date: '2027-05-13',
});

test('the printed total equals exact rational arithmetic', () => {
  fc.assert(
    fc.property(anyCharges, (charges) => {
      const [, total] = /Estimated total<\/td>\s*<td[^>]*>([^<]+)/.exec(
        estimateDocument(sources(asNumbers(charges))),
      );
      expect(total).toBe(asDollars(exactTotal(charges)));
    }),
  );
});

test('what people typed stays text, in the page and in the name of the file', () => {
  const name = '<script>../a\r\nb</script>';
  const typed = sources(
    {
      originAddress: name,
      destAccess: name,
      fees: [{ name, amount: 0 }],
      lines: [{ name, room: name, qty: 1, cuFtEach: 1 }],
    },
    name,
  );
  expect(estimateDocument(typed)).not.toContain('<script');
  expect(estimateFileName(typed)).toBe('Estimate 2027-05-13 script .. a b script');
});
