import { expect, test } from 'vitest';
import { assertShippedOnly } from '../../scripts/assertShippedOnly';

test.each(['dev/logins.ts', '/dev/logins.ts', './test/support/seed.ts', 'dev\\logins.ts'])(
  'a bundle that holds %s is refused',
  (path) => expect(() => assertShippedOnly(['/index.ts', path])).toThrow(path),
);

test('look-alike folders are allowed', () => {
  const paths = ['/src/device/Device.ts', '/node_modules/expo/src/dev/tools.ts'];
  expect(() => assertShippedOnly(paths)).not.toThrow();
});

test('an empty list proves nothing, so it is refused', () => {
  expect(() => assertShippedOnly([])).toThrow('no sources');
});
