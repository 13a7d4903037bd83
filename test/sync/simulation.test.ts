import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverOn } from '../server/onBothStores';
import { simulate } from './simulation/simulate';
import { WITHOUT_TASKS } from './support/world';

const server = serverOn('memory', WITHOUT_TASKS);

test('nothing is lost, doubled or leaked in histories full of faults', async () => {
  const { seed } = fc.readConfigureGlobal();
  const { failure, ends } = await simulate(server, { seed, count: 25, shrinks: false });
  expect(failure).toBeNull();
  expect(Object.keys(ends)).toEqual(
    expect.arrayContaining(['booked', 'picked_up', 'delivered', 'cancelled', 'needs review']),
  );
}, 180_000);
