import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SAFEGUARDS } from './soak/safeguards';

test.for(SAFEGUARDS)('the soak can still switch off $name in $file', ({ file, code }) => {
  expect(readFileSync(file, 'utf8')).toContain(code);
});
