/**
 * What can be wrong with a value or a request. A schema or a use case names a problem instead of
 * wording it, so that one rule serves the screen, in the user's language, and the API, in English.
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
  alreadyInCompany: 'You already belong to a company.',
  helperRole: 'A helper can only be crew.',
  serverAddress: 'Enter an address, such as moves.example.com.',
  httpsOnly: 'Outside your own network, the address must start with https://.',
  timeZone: 'Choose a time zone, such as America/Chicago.',
  usdotNumber: 'Enter up to 8 digits, such as 1234567.',

  phone: 'Enter a full phone number, such as (312) 555-0142.',

  tooManyItems: 'A job holds at most {{max}} items.',
  feesMismatch: 'The named fees must add up to the flat fees.',
  feesTooHigh: 'The fees must add up to $1,000,000 or less.',
  dollarsOnly: 'Enter dollars here, not a percentage.',
  percentOnly: 'Enter a percentage here, not dollars.',
  nameRepeated: 'This name is on the list already.',
  crewRepeated: 'This crew size has a rate already.',
  estimateNotSent: 'Mark this estimate sent first.',
  estimateAccepted: 'This estimate was accepted, so it is read-only.',
  estimateDeclined: 'This estimate was declined, so it is read-only.',

  windowOrder: 'The window must end after it starts.',
  windowIncomplete: 'Give both a start and an end.',
  deliveryOrder: 'The delivery cannot come before the pickup.',
  periodTooLong: 'A report covers at most {{max}} days.',
  lastDayOrder: 'The last day cannot come before the first.',
  tooManyDays: 'Ask for {{max}} days or fewer.',

  jobNotPickedUp: 'Job #{{number}} has not been picked up, so it cannot be delivered.',
  jobInProgress: 'Job #{{number}} is in progress, so this change cannot be made.',
  jobPickedUp: 'Job #{{number}} is picked up, so this change cannot be made.',
  jobDelivered: 'Job #{{number}} is delivered, so this change cannot be made.',
  jobCancelled: 'Job #{{number}} is cancelled, so this change cannot be made.',
  nothingToReview: 'Job #{{number}} has nothing to review.',
  itemLoaded: 'Item {{number}} is on the truck, so it cannot be removed.',
  truckRetired: '{{name}} is retired.',
  notForCrew: '{{name}} cannot be put on a crew.',
  leadNotOnCrew: 'The crew lead must be on the crew.',
  existsAlready: 'This exists already.',

  fileTooLarge: 'A file can be at most {{max}} MB.',
  requestTooLarge: 'A request can be at most {{max}} MB.',
  brokenImage: 'The file is not a whole JPEG or PNG image.',
  brokenPdf: 'The file is not a whole PDF document.',
  mediaIdTaken: 'Another file is already stored under this mediaId.',
  signaturesNotUploaded: 'The signatures have not been uploaded yet.',
  pdfNotMade: 'The PDF has not been made yet.',
  reviewNotSettled: 'Settle the review of this job first.',
  notPrinted: 'The file could not be printed. Try again.',
  printerNotFound: 'Chromium was not found on the server. Install it, or set CHROMIUM_PATH.',
  printerFailed: 'Chromium could not print on the server.',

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
  importSideBySide:
    'This file has two lists side by side. Put one under the other, or leave out the columns of one.',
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

const PLACEHOLDER = /{{(\w+)}}/g;

/** The placeholder values with which `template` reads as `message`, or null if there are none. */
function matchTemplate(template: string, message: string): ProblemValues | null {
  const pattern = template.replace(/[.?$()]/g, '\\$&').replace(PLACEHOLDER, '([^]*)');
  const match = new RegExp(`^${pattern}$`).exec(message);
  if (!match) return null;
  const names = Array.from(template.matchAll(PLACEHOLDER), ([, name = '']) => name);
  return Object.fromEntries(names.map((name, index) => [name, match[index + 1] ?? '']));
}

/** Also knows a problem by its English, as the server sends it. Null for any other message. */
export function readProblem(message: string): Problem | null {
  if (message.startsWith(PREFIX)) return JSON.parse(message.slice(PREFIX.length)) as Problem;
  for (const [code, template] of Object.entries(problemTexts)) {
    const values = matchTemplate(template, message);
    if (values) return { code: code as ProblemCode, values };
  }
  return null;
}

export function problemInEnglish(message: string): string {
  const found = readProblem(message);
  if (!found) return message;
  return problemTexts[found.code].replace(PLACEHOLDER, (_, name: string) =>
    (found.values[name] ?? '').toLocaleString('en-US'),
  );
}
