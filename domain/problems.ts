/**
 * What can be wrong with a value. A schema names a problem instead of wording it, so that one rule
 * serves the form, in the user's language, and the API, in English.
 */
export const problemTexts = {
  invalid: 'Check this value.',
  required: 'Fill this in.',
  tooLong: 'Use {{max}} characters or fewer.',
  tooMany: 'No more than {{max}} are allowed.',
  badCharacters: 'This holds a character that cannot be stored. Type it again.',
  number: 'Enter a number, such as 4.5.',
  ambiguousNumber: 'Did you mean {{decimal}}? Use a point for decimals.',
  wholeNumber: 'Enter a whole number.',
  between: 'Enter a number from {{min}} to {{max}}.',
  decimals: 'Use no more than two decimal places.',
  date: 'Enter a real date between the years 2000 and 2099.',
  time: 'Enter a time, such as 08:30.',

  email: 'Enter an e-mail address, such as name@example.com.',
  passwordShort: 'Use {{min}} characters or more.',
  code: 'Enter the {{length}} digits from the e-mail.',
  passwordCommon: 'That password is too common. A few unrelated words make a good one.',
  passwordWrong: 'That is not your current password.',
  alreadyOnTeam: 'This person is already on the team.',
  passwordNotChosen: 'That is not the password that you signed up with.',
  deactivatedPerson: 'This person is deactivated. Reactivate them in the team list.',
  lastAdmin: 'A company needs at least one active admin.',
  inAnotherCompany: 'This address already belongs to a company.',
  serverAddress: 'Enter an address, such as moves.example.com.',
  httpsOnly: 'Outside your own network, the address must start with https://.',
  timeZone: 'Choose a time zone, such as America/Chicago.',

  phone: 'Enter a full phone number, such as (312) 555-0142.',

  tooManyItems: 'A job holds at most {{max}} items.',
  feesMismatch: 'The named fees must add up to the flat fees.',
  feesTooHigh: 'The fees must add up to $1,000,000 or less.',
  dollarsOnly: 'Enter dollars here, not a percentage.',
  percentOnly: 'Enter a percentage here, not dollars.',
  nameRepeated: 'This name is on the list already.',
  crewRepeated: 'This crew size has a rate already.',

  windowOrder: 'The window must end after it starts.',
  windowIncomplete: 'Give both a start and an end.',
  deliveryOrder: 'The delivery cannot come before the pickup.',
  periodTooLong: 'A report covers at most {{max}} days.',
  lastDayOrder: 'The last day cannot come before the first.',
  tooManyDays: 'Ask for {{max}} days or fewer.',

  snapshotHash: 'The hash does not match the signed document.',
  importEncoding:
    'This file is not valid {{encoding}} text. Choose the encoding that it was saved in, or save it again as CSV UTF-8.',
  importUnreadable:
    'This file cannot be read. Save it as CSV or as an .xlsx workbook with no password.',
  importEmpty: 'There is nothing in this file or sheet.',
  importQuote:
    'Row {{row}} has a quotation mark that does not close its cell, so the rows after it cannot be told apart. Remove it and try again.',
  importTooLarge: 'A file to import can be at most {{max}} MB. Split it and import each part.',
  importTooManyRows: 'An import holds at most {{max}} rows. Split the file and import each part.',
  importNoNameColumn: 'No column of names was found. Match one, or head it “Name”.',
  importNoPhoneColumn: 'No column of phone numbers was found. Match one, or head it “Phone”.',
  importOtherSheet: 'The sheet “{{name}}” also holds names and phones. Choose it to import them.',
  importNoName: 'The name is missing.',
  importNoPhone: 'The phone number is missing.',
  importBadPhone: '“{{value}}” is not a full phone number.',
  importRoundedPhone:
    'A spreadsheet rounded the phone number to “{{value}}”. Format that column as text and save it again.',
  importBadEmail: '“{{value}}” is not an e-mail address.',
  importLongName: 'The name is longer than {{max}} characters.',
  importLongNotes: 'The notes are longer than {{max}} characters.',
  importKnown: 'This is a customer already.',
  importRepeated: 'This is the same customer as in row {{row}}.',
  importNotACustomer: 'This is a total, a header or a footer.',
} as const;

export type ProblemCode = keyof typeof problemTexts;
export type ProblemValues = Record<string, string | number>;
export interface Problem {
  code: ProblemCode;
  values: ProblemValues;
}

const PREFIX = 'problem:';

/** Packs a problem into a string, the only thing that zod and form resolvers pass along. */
export function problem(code: ProblemCode, values: ProblemValues = {}): string {
  return PREFIX + JSON.stringify({ code, values });
}

const CODES_BY_TEXT = new Map<string, ProblemCode>(
  Object.entries(problemTexts).map(([code, text]) => [text, code as ProblemCode]),
);

/** Also knows a problem by its English, as the server sends it. Null for any other message. */
export function readProblem(message: string): Problem | null {
  if (message.startsWith(PREFIX)) return JSON.parse(message.slice(PREFIX.length)) as Problem;
  const code = CODES_BY_TEXT.get(message);
  return code ? { code, values: {} } : null;
}

export function problemInEnglish(message: string): string {
  const found = readProblem(message);
  if (!found) return message;
  return problemTexts[found.code].replace(/{{(\w+)}}/g, (_, name: string) =>
    (found.values[name] ?? '').toLocaleString('en-US'),
  );
}
