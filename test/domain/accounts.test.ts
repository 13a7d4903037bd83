import fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyChangesSchema } from '../../domain/accounts/company';
import { loginSchema } from '../../domain/accounts/credentials';
import { serverAddressSchema } from '../../domain/accounts/server';
import { createUniqueNameSchema } from '../../domain/accounts/uniqueName';
import { readProblem } from '../../domain/problems';
import { emailSchema } from '../../domain/values';

function originOf(typed) {
  const { data, error } = serverAddressSchema.safeParse(typed);
  return data ?? readProblem(error.issues[0].message).code;
}

test.each([
  [' Moves.Example.com ', 'https://moves.example.com'],
  ['https://moves.example.com:8443/app/join?code=123456', 'https://moves.example.com:8443'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://office.local/', 'http://office.local'],
  ['http://[fd00::1]:3000', 'http://[fd00::1]:3000'],
  ['http://moves.example.com', 'httpsOnly'],
  ['http://192.168.1.20.example.com', 'httpsOnly'],
  ['http://localhost@example.com', 'serverAddress'],
  ['ftp://moves.example.com', 'serverAddress'],
  ['', 'required'],
])('the server address "%s" gives %s', (typed, outcome) => {
  expect(originOf(typed)).toBe(outcome);
});

test('plain HTTP is allowed for exactly the private IPv4 ranges', () => {
  const near = (...edges) => fc.oneof(fc.constantFrom(...edges), fc.nat(255));
  fc.assert(
    fc.property(near(10, 127, 169, 172, 192), near(15, 16, 31, 32, 168, 254), (a, b) => {
      const isPrivate = [
        a === 10,
        a === 127,
        a === 172 && b >= 16 && b < 32,
        a === 192 && b === 168,
        a === 169 && b === 254,
      ].includes(true);
      const address = `http://${a}.${b}.0.1`;
      expect(originOf(address)).toBe(isPrivate ? address : 'httpsOnly');
    }),
    { numRuns: 500 },
  );
});

test('an e-mail address is the same in any case and with stray spaces, a password is not', () => {
  fc.assert(
    fc.property(fc.emailAddress(), fc.mixedCase(fc.constant(' secret ')), (email, password) => {
      fc.pre(emailSchema.safeParse(email).success);
      const typed = { email: `\u00a0${email.toUpperCase()} \n`, password };
      expect(loginSchema.parse(typed)).toEqual({ email, password });
    }),
  );
});

test.each(['1234567', 'USDOT 1234567', 'US DOT #1234567', ' dot no. 1234567'])(
  'the USDOT number "%s" is stored as its digits',
  (usdotNumber) => {
    expect(companyChangesSchema.parse({ usdotNumber })).toEqual({ usdotNumber: '1234567' });
  },
);

test.each([{ phone: 'abc' }, { phone: '555' }, { usdotNumber: 'MC 123456' }])(
  'the company detail %o is refused',
  (changes) => {
    expect(companyChangesSchema.safeParse(changes).success).toBe(false);
  },
);

test.each([
  [' truck 2', false],
  ['Truck 21', true],
])('beside Truck 2, the name "%s" is accepted: %s', (name, expected) => {
  expect(createUniqueNameSchema(['Truck 2']).safeParse(name).success).toBe(expected);
});
