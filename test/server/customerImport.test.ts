import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { customerFieldsSchema } from '../../domain/customers/customer';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { workbook } from '../support/spreadsheets';
import { uploadForm } from '../support/tablet';
import { onBothStores, serverOn } from './onBothStores';

const lines = (...all) => all.join('\r\n');
const person = (name, phone, email = null, notes = '') => ({ name, phone, email, notes });
const JOSE = person('José García', '(312) 555-0142', 'jose@example.com');
const ANN = person('Ann O’Neil', '773-555-0199');
const CLEAN = lines(
  'Name,Phone,Email',
  'José García,(312) 555-0142,jose@example.com',
  'Ann O’Neil,773-555-0199,',
);
const under = (header) => CLEAN.replace('Name,Phone,Email', header);

describe('reading a file of customers', () => {
  const server = serverOn('memory');
  let sales;
  beforeAll(async () => void ({ sales } = await newCompany(server)));
  const send = (file, fields = {}) =>
    sales.send('POST', '/customers/import?dryRun=true', uploadForm(file, fields));
  const read = async (...upload) => (await send(...upload)).body;
  const preview = (file, fields = {}) =>
    sales.post('/customers/import/preview', uploadForm(file, fields));

  test.each(
    Object.entries({
      'a clean file': CLEAN,
      'a byte order mark': `\ufeff${CLEAN}\r\n`,
      'old Mac line ends': CLEAN.replaceAll('\n', ''),
      'mixed line ends': `${CLEAN.replace('\r', '')}""\r\n`,
      'semicolons, announced': `sep=;\n${CLEAN.replaceAll(',', ';')}`,
      tabs: CLEAN.replaceAll(',', '\t'),
      'padded bars': CLEAN.replaceAll(',', ' | '),
      'a space before each quote': CLEAN.replace(/[^,\r\n]+/g, ' "$&"'),
      'titles, an empty first column and a total': lines(
        'Prairie Van Lines, Inc.;;;',
        'Customer Phone List;;;',
        'Phone: (312) 555-0100;;;',
        ';;;',
        CLEAN.replace(/^(?=.)|,/gm, ';'),
        '',
        'TOTAL;2;;',
        'Thursday, January 7, 2027 09:14 AM;;;',
      ),
      'the header again on a new page': CLEAN.replace(
        'Ann',
        'Page 2 of 2\nName,Phone,Email\n----,----,----\nAnn',
      ),
      'no header': under(''),
      'headers for a program': under('customer_name,phoneNumber,EMAIL_ADDRESS'),
      'headers from a form': under(
        'What is your name?,Best contact # (with area code),Your E-Mail *',
      ),
      'Spanish headers': under('Nombre completo,Teléfono,Correo electrónico'),
      'unknown headers over telling values': under('Client,Reach at,Write to'),
      'decomposed accents and odd spaces': CLEAN.normalize('NFD')
        .replace(' G', '\u00a0 G')
        .replace('773', '\u202a773'),
      'first and last name apart': lines(
        'Customer ID,Last Name,First Name,Last Contact,Fax,Home Phone,Mobile,E-mail,Email Opt Out',
        '3125550000,García,José,2026-01-05,312-555-0111,,(312) 555-0142,JOSE@Example.com ,no',
        '3125550001,O’Neil,Ann,2026-02-06,,773-555-0199,n/a,N/A,yes',
      ),
      'two lines of header': lines(
        'Name,,Phone,Email',
        'First,Last,,',
        'José,García,(312) 555-0142,jose@example.com',
        'Ann,O’Neil,773-555-0199',
      ),
      'an id under Customer': lines(
        'Customer,Name,Tel.,Mail',
        'C-1,José García,(312) 555-0142,José <jose@example.com>',
        'C-2,"Ann\nO’Neil",tel:773-555-0199,-',
      ),
      QuickBooks: lines(
        'Customer Contact List,,,,',
        '',
        'Customer full name,Phone numbers,Email,Full name,Bill address',
        'José García,Phone:(312) 555-0142,jose@example.com,Mr. José García,"12 Elm St\nChicago, IL"',
        'Ann O’Neil,Mobile: 773-555-0199,,,',
      ),
      'Google Contacts': lines(
        'First Name,Middle Name,Last Name,Organization Name,Notes,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value',
        'José,,García,Acme,,* Home,jose@example.com,Mobile,(312) 555-0142',
        ',,,Ann O’Neil,,,,Work,773-555-0199',
      ),
      Outlook: lines(
        "Title,First Name,Last Name,Assistant's Phone,Business Fax,Home Phone,Mobile Phone,E-mail Address,E-mail Type,E-mail Display Name,Manager's Name",
        'Mr.,José,García,312-555-0001,,,(312) 555-0142,jose@example.com,SMTP,José (jose@example.com),Pat Lee',
        ',Ann,O’Neil,,312-555-0002,773-555-0199,,,,,',
      ),
      'the contact details of staff before those of the customer': lines(
        'Driver,Driver Phone,Lead Owner Email,Shipper,Shipper Tel,Shipper Email',
        'Pat Lee,312-555-0001,rep@example.com,José García,(312) 555-0142,jose@example.com',
        'Pat Lee,312-555-0001,rep@example.com,Ann O’Neil,773-555-0199,',
      ),
      'headers that only mention e-mail': lines(
        'Who,Phone,Email Domain,Do you prefer phone or email?,Email',
        'José García,(312) 555-0142,example.com,Email,jose@example.com',
        'Ann O’Neil,773-555-0199,,Phone,',
      ),
      'name parts in brackets': lines(
        'Name (Prefix),Name (First),Name (Last),Phone (Emergency),Phone (Cell),E-mail ID',
        'Mr.,José,García,312-555-0001,(312) 555-0142,jose@example.com',
        'Ms.,Ann,O’Neil,,773-555-0199,',
      ),
      'name parts after a dash': lines(
        'Full Name - First Name,Full Name - Last Name,Asst Phone,Phone,Email',
        'José,García,312-555-0001,(312) 555-0142,jose@example.com',
        'Ann,O’Neil,,773-555-0199,',
      ),
      'billing and contact names': lines(
        'Billing First Name,Billing Last Name,First Name,Last Name,Phone,Email',
        'José,García,Eva,Ruiz,(312) 555-0142,jose@example.com',
        ',,Ann,O’Neil,773-555-0199,',
      ),
      'flags and dates about e-mail': lines(
        'Name,Phone,Email?,Emailed,Email',
        'José García,(312) 555-0142,Y,1/2/26,jose@example.com',
        'Ann O’Neil,773-555-0199,N,1/3/26,',
      ),
      'a dummy e-mail address': `${CLEAN}none@example.com`,
      'a period after an e-mail address': CLEAN.replace('.com', '.com.'),
      'an Exchange path as an e-mail address': `${CLEAN}/o=ExchangeLabs/cn=Recipients/cn=ann`,
      'a workbook with a chart sheet': workbook({
        Chart: null,
        List: CLEAN.split('\r\n').map((line) => line.split(',')),
      }),
      'a workbook with a hidden sheet': workbook(
        {
          'Old customers': [
            ['Name', 'Phone'],
            ['Former Client', '(312) 555-0199'],
          ],
          List: CLEAN.split('\r\n').map((line) => line.split(',')),
        },
        { hiddenSheets: ['Old customers'] },
      ),
      'a workbook behind a cover sheet': workbook({
        Cover: [['Prairie Van Lines', '(312) 555-0100']],
        List: [
          ['Customers'],
          [],
          [null, 'Name', 'Phone', 'Email'],
          [null, JOSE.name, JOSE.phone, JOSE.email],
          [],
          [null, ANN.name, ANN.phone],
          [null, 'Total customers: 2'],
        ],
      }),
    }),
  )('%s', async (_, file) => {
    expect(await read(file)).toEqual({ customers: [JOSE, ANN], duplicates: [], problems: [] });
  });

  test.each([
    ['3125550142.0', '3125550142', ''],
    ['3.125550142E+09', '3125550142', ''],
    ['"3,125,550,142"', '3125550142', ''],
    ['="3125550142"', '3125550142', ''],
    ["'+1 312 555 0142", '+1 312 555 0142', ''],
    ['３１２－５５５－０１４２', '312-555-0142', ''],
    ['+44 20 7946 0958', '+44 20 7946 0958', ''],
    ['312/555-0142 ext. 12', '312/555-0142 ext. 12', ''],
    ['"Fax: 312-555-0111\nPhone: 312-555-0142"', '312-555-0142', 'Fax: 312-555-0111'],
    ['Phone:(312) 555-0142 Mobile:(773) 555-0199', '(312) 555-0142', 'Mobile: (773) 555-0199'],
    ['312-555-0142 ::: 773-555-0199', '312-555-0142', 'Phone: 773-555-0199'],
    ['312-555-0142 / 773-555-0199', '312-555-0142', 'Phone: 773-555-0199'],
    ['312 555 0142 773 555 0199', '312 555 0142', 'Phone: 773 555 0199'],
    ['312-555-0111 (fax) 312-555-0142 (cell)', '312-555-0142', 'fax: 312-555-0111'],
  ])('the phone cell %j', async (cell, phone, notes) => {
    expect((await read(`Name,Phone\nAnn Lee,${cell}`)).customers).toEqual([
      person('Ann Lee', phone, null, notes),
    ]);
  });

  test.each([
    ['Nombre(s),Apellido paterno,Apellido materno', 'José,García,López'],
    ['Primer nombre,Segundo nombre,Primer apellido,Segundo apellido', 'Ana,María,Ruiz,Ruiz'],
  ])('every name part under %j is kept', async (header, cells) => {
    const { customers } = await read(`${header},Celular\n${cells},3125550142`);
    expect(customers).toEqual([person(cells.replaceAll(',', ' '), '3125550142')]);
  });

  test.each([
    ['+44,7700 900123', '+44 7700 900123'],
    ['34,612 345 678', '+34 612 345 678'],
    ['44,447700900123', '+447700900123'],
    ['1,3125550142', '3125550142'],
  ])('the country code and phone %j are read as %j', async (cells, expected) => {
    const { customers } = await read(`Name,Phone Country Code,Phone\nAnn Lee,${cells}`);
    expect(customers).toEqual([person('Ann Lee', expected)]);
  });

  test('the primary phone and e-mail are preferred over secondary columns to their left', async () => {
    const { customers } = await read(
      lines(
        'Name,Spouse Phone,Phone,Alt Email,Email',
        'Ann Lee,3125550001,3125550142,old@example.com,ann@example.com',
      ),
    );
    expect(customers).toEqual([
      person(
        'Ann Lee',
        '3125550142',
        'ann@example.com',
        'Spouse Phone: 3125550001\nold@example.com',
      ),
    ]);
  });

  test('names that only look like a total, a blank or a header are customers', async () => {
    const { customers } = await read(
      lines(
        'First,Last,Area code,Phone,Ext,Comments',
        'Total,Wine,312,555-0142,7,"Two\r\nlines"',
        'Nan,Null,,773-555-0199,,phone',
      ),
    );
    expect(customers).toEqual([
      person('Total Wine', '312 555-0142 x7', null, 'Two\nlines'),
      person('Nan Null', '773-555-0199', null, 'phone'),
    ]);
  });

  test('every skipped row is named by its row in the sheet, with its reason', async () => {
    const { customers, duplicates, problems } = await read(
      workbook({
        Customers: [
          [],
          ['Name', 'Phone', 'Email'],
          ['Ann Lee', 3125550142],
          ['LEE, Ann', '+1 (312) 555-0142'],
          ['Bo Lee', 3125550142],
          [],
          [null, 7735550199],
          ['Cy Dunn'],
          ['Di Roy', 'call after 5'],
          ['Ed Fox', '3.12556E+09'],
          ['Flo Kim', 7735550100, 'flo at example'],
          ['x'.repeat(201), 7735550101],
        ],
        Leads: [
          ['Name', 'Phone'],
          ['Gus Orr', 7735550102],
        ],
      }),
    );
    expect(customers).toEqual([person('Ann Lee', '3125550142'), person('Bo Lee', '3125550142')]);
    expect([...duplicates, ...problems].map(({ row, reason }) => `${row} ${reason}`)).toEqual([
      '4 This is the same customer as in row 3.',
      '7 The name is missing.',
      '8 The phone number is missing.',
      '9 “call after 5” is not a full phone number.',
      expect.stringMatching(/^10 A spreadsheet rounded the phone number to “3.12556E\+09”/),
      '11 “flo at example” is not an e-mail address.',
      '12 The name is longer than 200 characters.',
      expect.stringMatching(/^1 The sheet “Leads” also holds/),
    ]);
  });

  test('text in another encoding is refused until that encoding is chosen', async () => {
    const files = {
      'windows-1252': Buffer.from(CLEAN.replace('’', '\x92'), 'latin1'),
      'utf-16le': Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
    };
    for (const [encoding, file] of Object.entries(files)) {
      expect((await read(file)).error.message).toMatch('not valid UTF-8 text');
      expect((await read(file, { encoding })).customers).toEqual([JOSE, ANN]);
    }
  });

  test.each([
    ['', 'nothing in this file'],
    ['Name,Email\nAnn Lee,ann@example.com', 'No column of phone numbers'],
    [
      'Name,Phone\nAnn Lee,3125550142\n"Bo Lee,3125550143\nCy Lee,3125550144',
      'Row 3 has a quotation mark',
    ],
    ['PK\x03\x04 cut short', 'cannot be read'],
    ['%PDF-1.7', 'cannot be read'],
    ['BEGIN:VCARD\nFN:Ann Lee\nEND:VCARD', 'cannot be read'],
    ['Name,Phone,,Name,Phone\nAnn Lee,3125550142,,Bo Ray,3125550143', 'two lists side by side'],
  ])('%j is refused with its cause', async (file, cause) => {
    expect(await send(file)).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(cause) } },
    });
  });

  test('cells that span the pieces a large file is read in stay whole, and too many rows are refused', async () => {
    const notes = 'Said "yes", then\nrang back. '.repeat(40).trim();
    const rows = Array.from(
      { length: 800 },
      (_, n) => `"Ann Lee",${3125550000 + n},"${notes.replaceAll('"', '""')}"`,
    );
    const { customers } = await read(lines('Name,Phone,Notes', ...rows));
    expect(customers).toEqual(
      rows.map((_, n) => person('Ann Lee', String(3125550000 + n), null, notes)),
    );
    expect(await send(`Name,Phone${'\nAnn,3125550142'.repeat(51_000)}`)).toMatchObject(
      refused(413, 'too_large'),
    );
  });

  test('the preview shows columns that it could not match, and takes the user’s match', async () => {
    const file = lines('Household,Cell,Street', 'The Lees,3125550142,12 Elm St');
    expect(await preview(file)).toMatchObject({
      obstacle: { code: 'importNoNameColumn' },
      columns: [
        { header: 'Household', sample: 'The Lees', role: 'skip' },
        { role: 'phone' },
        { role: 'skip' },
      ],
    });
    expect(await preview(file, { columns: 'name,phone,notes' })).toMatchObject({
      obstacle: null,
      customers: [person('The Lees', '3125550142', null, 'Street: 12 Elm St')],
    });
  });
});

onBothStores('importing customers', (server) => {
  const importAs = (user, file, query = '') =>
    user.post(`/customers/import${query}`, uploadForm(file, {}));

  test('a dry run saves nothing, and a file sent twice, even at once, adds each customer once', async () => {
    const { sales, service } = await newCompany(server);
    const { cursor } = await sales.get('/changes');
    await importAs(sales, CLEAN, '?dryRun=true');
    expect((await sales.get('/customers')).items).toEqual([]);

    const reports = await Promise.all([importAs(sales, CLEAN), importAs(service, CLEAN)]);
    expect(reports.flatMap(({ duplicates }) => duplicates)).toMatchObject([{ row: 2 }, { row: 3 }]);
    expect((await sales.get('/customers')).items).toMatchObject([ANN, JOSE]);
    expect((await sales.get('/customers?q=gracia')).items).toMatchObject([JOSE]);
    expect((await sales.get(`/changes?since=${cursor}`)).changes).toHaveLength(2);
  });

  test('after a large import, devices are told to read afresh', async () => {
    const { sales } = await newCompany(server);
    const { cursor } = await sales.get('/changes');
    const rows = Array.from({ length: 1100 }, (_, n) => `Ann Lee,${3125550000 + n}`);
    expect((await importAs(sales, lines('Name,Phone', ...rows))).customers).toHaveLength(1100);
    expect((await sales.get(`/changes?since=${cursor}`)).reset).toBe(true);
  });

  test('exported customers import again unchanged', async () => {
    const [from, to] = [await newCompany(server), await newCompany(server)];
    const awkward = fc.string({
      unit: fc.constantFrom(...'=+-@\'",;\t\r\n 07é', 'Total', 'N/A', 'e\u0301'),
      maxLength: 6,
    });
    const phone = fc.constantFrom(
      '+1 312 555 0142',
      '3125550142',
      '0123456789',
      'Fax 312-555-0142 / 555-0199',
      "'=3125550142",
    );
    const typed = fc
      .sample(
        fc.record({
          name: awkward,
          phone,
          email: fc.constantFrom(null, '+a@example.com'),
          notes: awkward,
        }),
        44,
      )
      .filter((fields) => customerFieldsSchema.safeParse(fields).success);
    await Promise.all([...typed, ANN, ANN, person('Total', '3125550142')].map(from.addCustomer));

    const file = await from.admin.get('/customers/export');
    expect(await importAs(to.admin, file)).toMatchObject({ duplicates: [], problems: [] });
    const listOf = async ({ admin }) =>
      (await admin.get('/customers')).items
        .map(({ name, phone, email, notes }) => JSON.stringify([name, phone, email, notes]))
        .sort();
    expect(await listOf(to)).toEqual(await listOf(from));
    expect(await importAs(from.admin, file)).toMatchObject({ customers: [], problems: [] });
  });
});
