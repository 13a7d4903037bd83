import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chargesFor } from '../../domain/paperwork/charges';
import { ladingFormSchema } from '../../domain/paperwork/ladingForm';
import {
  copyAddress,
  mustSignAgain,
  signedDocumentOf,
} from '../../domain/paperwork/signedDocument';
import { readSnapshot } from '../../domain/paperwork/snapshot';
import { snapshotToSign, unsettledBeforeSigning } from '../../domain/paperwork/toSign';
import { fillIn, OFFICE, tabletOnJob } from '../support/paperwork';

const shownBy = ({ job, phase }) => readSnapshot(snapshotToSign({ ...OFFICE, job }, phase));
const fieldsOf = (tablet) =>
  Object.fromEntries(
    shownBy(tablet).parts.flatMap(({ fields = [] }) => fields.map((each) => [each.label, each])),
  );
const rowsOf = (tablet, title) => shownBy(tablet).parts.find((part) => part.title === title).rows;

describe('the bill of lading', () => {
  test('leaves the federal items out of a local move', () => {
    const [local, interstate] = ['local', 'interstate'].map((moveType) =>
      Object.keys(fieldsOf(tabletOnJob({ moveType }))),
    );
    expect(interstate.filter((label) => !local.includes(label))).toEqual([
      'Notify of charges',
      'Guaranteed dates and per diem',
      'Minimum weight or volume',
      'Other carriers',
      'Most that will be demanded at delivery',
      'Third-party insurance and premium',
    ]);
  });

  test('holds any edit as typed, beside what it replaced', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (typed) => {
        const fields = fieldsOf(fillIn(tabletOnJob(), 'dest', typed));
        expect(fields.To).toEqual({ label: 'To', value: typed, was: '18 Lake St, Madison' });
        expect(fields.From).not.toHaveProperty('was');
      }),
      { numRuns: 30 },
    );
  });

  test('never chooses released value for the customer', () => {
    const choiceOn = (moveType) => fieldsOf(tabletOnJob({ moveType }))['Customer’s choice'].value;
    expect(choiceOn('local')).toBe('Not chosen');
    expect(choiceOn('interstate')).toMatch(/^Full value protection by default/);
  });

  test('takes a price however it is typed, and says what is wrong with one', () => {
    const read = (typed) => ladingFormSchema.shape.revisedTotal.safeParse(typed);
    expect(['1250.5', ' $1,250.50 ', ' '].map((typed) => read(typed).data)).toEqual([
      '$1,250.50',
      '$1,250.50',
      '',
    ]);
    expect(read('1250,50').error.issues[0].message).toContain('ambiguousNumber');
  });
});

describe('signing', () => {
  test('waits for all that would void it', () => {
    const tablet = tabletOnJob().arrive().showId();
    const unsettled = () => unsettledBeforeSigning(tablet.job, tablet.phase);
    expect(unsettled()).toEqual(['items', 'valuation']);
    fillIn(tablet.scan(), 'valuation', 'full');
    expect(unsettled()).toEqual([]);
    tablet.sign().finish().atDelivery().arrive();
    expect(unsettled()).toEqual(['items', 'hours']);
    tablet.scan().confirmHours();
    expect(unsettled()).toEqual([]);
  });

  test('shows the second signer the first one’s text, whatever the office changed between them', () => {
    const tablet = tabletOnJob().arrive().showId().scan().sign(['customer'], OFFICE);
    tablet.sign(['crew'], { company: { ...OFFICE.company, terms: 'New terms' } }).finish();
    expect(signedDocumentOf(tablet.job, 'pickup').snapshot).toContain(OFFICE.company.terms);
  });

  test('is asked of both again after an edit', () => {
    const tablet = tabletOnJob().prepare();
    const asksAgain = () => mustSignAgain(tablet.job, 'pickup');
    expect(asksAgain()).toBe(false);
    fillIn(tablet, 'specialServices', 'Piano hoist').sign(['customer']);
    expect([asksAgain(), signedDocumentOf(tablet.finish().job, 'pickup')]).toEqual([
      true,
      undefined,
    ]);
    tablet.sign(['crew']).finish();
    expect(asksAgain()).toBe(false);
    expect(signedDocumentOf(tablet.job, 'pickup').snapshot).toContain('Piano hoist');
  });

  test('sends the copy where the customer last asked for it', () => {
    const tablet = tabletOnJob();
    const addresses = () => ['pickup', 'delivery'].map((phase) => copyAddress(tablet.job, phase));
    expect(addresses()).toEqual(['elena@example.com', 'elena@example.com']);
    fillIn(tablet, 'customerEmail', 'new@example.com').prepare().finish();
    expect(addresses()).toEqual(['new@example.com', 'new@example.com']);
    fillIn(tablet.atDelivery().arrive(), 'customerEmail', '');
    expect(addresses()).toEqual(['new@example.com', null]);
  });
});

describe('the delivery receipt', () => {
  const FOUR_THOUSAND = { hourlyRate: 200, hours: 20, flatFees: 0, discountPct: 0 };

  function moneyOn(fields, revisedTotal = undefined) {
    const tablet = tabletOnJob({ moveType: 'interstate', quote: FOUR_THOUSAND, ...fields });
    if (revisedTotal) fillIn(tablet, 'revisedTotal', revisedTotal);
    const shown = fieldsOf(tablet.prepare().finish().atDelivery().arrive().confirmHours(24.5));
    return ['Total charges', 'Most that may be asked at delivery', 'To be billed later'].map(
      (label) => shown[label]?.value,
    );
  }

  test('charges the hours worked, and caps what an interstate mover asks at the door', () => {
    const quote = { ...FOUR_THOUSAND, binding: true };
    expect(moneyOn({})).toEqual(['$4,900.00', '$4,400.00', '$500.00']);
    expect(moneyOn({ moveType: 'local' })).toEqual(['$4,900.00', undefined, undefined]);
    expect(moneyOn({ quote })).toEqual(['$4,000.00', '$4,000.00', undefined]);
    expect(moneyOn({ quote }, '$4,250.00')).toEqual(['$4,250.00', '$4,250.00', undefined]);
  });

  test('asks at the door the most that exceeds neither the total nor 110% of the estimate', () => {
    const hundredths = (min, max) => fc.integer({ min, max }).map((n) => n / 100);
    const cents = (dollars) => Math.round(dollars * 100);
    fc.assert(
      fc.property(
        hundredths(1, 50_000),
        hundredths(50, 2_400),
        hundredths(50, 20_000),
        (hourlyRate, hours, worked) => {
          const { job } = tabletOnJob({ moveType: 'interstate', quote: { hourlyRate, hours } });
          const { total, atTheDoor } = chargesFor(job, worked);
          const isAllowed = (asked) =>
            asked <= cents(total) && asked * 10 <= cents(job.quote.total) * 11;
          expect([isAllowed(cents(atTheDoor)), isAllowed(cents(atTheDoor) + 1)]).toEqual([
            true,
            false,
          ]);
        },
      ),
    );
  });

  test('keeps both figures for the hours, and sets loss and damage beside the pickup’s condition', () => {
    const tablet = tabletOnJob();
    const [scratched, whole, lost] = tablet.job.items;
    tablet.scratch(lost).prepare().finish().atDelivery().arrive().scan([scratched, whole]);
    tablet
      .scratch(scratched)
      .record({ type: 'missing', itemId: lost.id, reason: 'Not on the truck' })
      .confirmHours(5, 4.75);

    expect(fieldsOf(tablet)).toMatchObject({
      'Hours on the clock, less breaks': { value: '4.75 hours' },
      'Hours confirmed by the crew lead': { value: '5 hours' },
      'Items delivered': { value: '2 of 3' },
    });
    const scratch = 'SC-10\nScratched: top';
    expect(rowsOf(tablet, 'Missing (1)')).toEqual([
      ['3', 'Sofa', 'Den', scratch, 'Not on the truck'],
    ]);
    expect(rowsOf(tablet, 'New damage (1)')).toEqual([['1', 'Sofa', 'Den', '', scratch]]);
    expect(shownBy(tablet).statement).toContain('does not release the carrier from liability');
  });
});

test('text that is no snapshot, or one of a later format, reads as none', () => {
  const known = shownBy(tabletOnJob());
  const altered = [{ format: 2 }, { timeZone: 'Mars/Olympus' }].map((change) =>
    JSON.stringify({ ...known, ...change }),
  );
  for (const text of ['', '{', 'null', ...altered]) expect(readSnapshot(text)).toBeNull();
});
