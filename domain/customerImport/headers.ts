import { foldText } from '../search';
import type { ColumnRole } from './report';

const LONGEST_HEADER = 80;

/** "E-mail 1 - Value", "emailValue" and "EMAIL_VALUE" all read "email value". */
export const plainHeader = (header: string): string =>
  foldText(header.slice(0, LONGEST_HEADER).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/#/g, ' number ')
    .replace(/[^a-z]+/g, ' ')
    .replace(/\be ?mail(?: id$)?/g, 'email')
    .trim();

const anyWordOf = (words: string) => new RegExp(`\\b(?:${words.split(/\s+/).join('|')})\\b`);
const exactly = (words: string) => new RegExp(`^(?:${words.split(/\s+/).join('|')})$`);

/** Says something about a phone or an address, or holds someone else's. */
const BESIDE_THE_POINT = anyWordOf(
  `label type id status opt\\w+ed opt consent verified valid bounced? \\w*subscri\\w+ accepts marketing
  date sent count carrier provider domain method prefers? preference not fax pager telex tty phonetic
  yomi assistants? asst managers? emergency rep agent sales.?(?:person|man) realtor referr\\w+ by drivers?
  crew foreman estimator dispatcher branch broker landlord (?:contact|lead|account|deal).owner
  emailed phoned`,
);
const OTHER_NUMBER = anyWordOf(
  `account acct invoice order job ref\\w* zip postal code tax ssn ein balance amount total created
  updated time\\w* customer.n\\w+ client.n\\w+`,
);

const COUNTRY_CODE = /^(?:(?:phone|mobile) country|dial\w*|calling) code$/;

const BY_WORD: [ColumnRole, RegExp][] = [
  ['areaCode', /\barea code$/],
  ['areaCode', COUNTRY_CODE],
  ['extension', /^(?:\w+ ){0,2}(?:ext|extn|extension)$/],
  [
    'notes',
    anyWordOf('notes? comments? remarks? memo instructions description notas? comentarios?'),
  ],
  ['email', /email(?!.* name)|^mail$|\bcorreo\b/],
  [
    'phone',
    anyWordOf(
      `\\w*phone\\w* mobile\\w* mob cell cellular tel tele telno tlf ph phn whatsapp sms telefon\\w*
      celular movil contact.(?:numbers?|num|no) callback.number best.number`,
    ),
  ],
];

const WHOSE =
  /^(?:(?:customers?|clients?|cust|contacts?|shippers?|lead|person|primary|billing|billto|whatis|your)(?=.))+/;

const NAME_PARTS: [ColumnRole, RegExp][] = [
  [
    'name',
    exactly(
      `(?:full|display|legal|complete)?names? customers? cliente?s? customerjob contact shipper person who
      firstn?a?m?e?(?:and)?last(?:name)? lastn?a?m?e?first(?:name)? name(?:firstlast|lastfirst|andsurname)
      nameof(?:the)?(?:customer|client|contact|shipper) nombre(?:completo|delcliente|s?yapellidos?)?
      apellidos?ynombres? nom`,
    ),
  ],
  [
    'firstName',
    exactly(
      'first(?:names?)? given(?:names?)? fname forenames? (?:full)?namefirst(?:name)? nombres primernombre prenom vorname',
    ),
  ],
  [
    'middleName',
    exactly(
      'middle(?:names?|initial)? (?:full)?namemiddle(?:name)? mi mname additionalname segundonombre',
    ),
  ],
  [
    'lastName',
    exactly(`last (?:second)?(?:lastname|surname) lname familyname (?:full)?namelast(?:name)? nachname
      apellidos? apellido[pm]aterno (?:primer|segundo)apellido`),
  ],
  ['nameSuffix', exactly('(?:name)?suffix')],
  ['company', exactly('(?:company|organi[sz]ation|org|business)(?:name)? accountname empresa')],
];

const QUALIFIER = exactly(
  '(?:first|middle|last)(?:.name)? prefix title suffix area.code ext extension fax.* emergency.* status type',
);

/** Removes a remark, as in "Phone (with area code)", and keeps a qualifier, as in "Name (First)". */
const removeRemark = (header: string) =>
  header.replace(/\(.*\)/, (text) => (QUALIFIER.test(plainHeader(text)) ? text : ''));

export function roleOfHeader(header: string): ColumnRole {
  const plain = plainHeader(removeRemark(header.slice(0, LONGEST_HEADER)));
  if (BESIDE_THE_POINT.test(plain)) return 'skip';
  const part = plain.replace(/ /g, '').replace(WHOSE, '');
  const found =
    BY_WORD.find(([, words]) => words.test(plain)) ??
    NAME_PARTS.find(([, words]) => words.test(part) || words.test(plain));
  return found?.[0] ?? 'skip';
}

/** False for a column that is not the customer's phone or e-mail, however much it looks like one. */
export const mayHoldContact = (header: string): boolean =>
  ![BESIDE_THE_POINT, OTHER_NUMBER].some((words) => words.test(plainHeader(header)));

const PLACE = exactly(
  'home work office business main primary secondary other alt alternate day daytime evening contact number',
);

/** "Home" or "Work" heads a phone in one file and an address in another. */
export const namesOnlyAPlace = (header: string): boolean => PLACE.test(plainHeader(header));

const SECONDARY = anyWordOf('alt alternat\\w+ second secondary other backup spouses? partners?');

/** True for a phone or e-mail column that is used only when the others are empty. */
export const isSecondaryHeader = (header: string): boolean => SECONDARY.test(plainHeader(header));

export const isCountryCodeHeader = (header: string): boolean =>
  COUNTRY_CODE.test(plainHeader(header));

export const labelsNextColumn = (header: string): boolean =>
  /phone (?:label|type)$/.test(plainHeader(header));
