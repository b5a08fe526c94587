import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readStaffFile } from '../../../../test/staffFiles.ts';
import { inviteeSchema } from '../invitations/invitePeople.ts';
import { FileProblem } from './FileProblem.ts';

const CLEAN = 'Name,Email,Role\nZoë O’Neil,zoe@acme.example,manager\nSam Roy,sam@acme.example,\n';
const ZOE = { displayName: 'Zoë O’Neil', email: 'zoe@acme.example', role: 'manager' };
const SAM = { displayName: 'Sam Roy', email: 'sam@acme.example', role: 'driver' };

const badRowsIn = (content) => readStaffFile(content).filter(({ problem }) => problem);
const peopleIn = (content) =>
  readStaffFile(content)
    .filter(({ problem }) => !problem)
    .map(({ displayName, email, isManager }) => ({
      displayName,
      email,
      role: isManager ? 'manager' : 'driver',
    }));

test.each([
  ['commas', CLEAN],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['tabs and an empty first column', CLEAN.replace(/^(?=.)|,/gm, '\t')],
  ['bars', CLEAN.replaceAll(',', '|')],
  ['a separator hint', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['padded cells', CLEAN.replaceAll(',', ' ,\u00a0')],
  ['quoted cells', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['padded, quoted cells', CLEAN.replace(/[^,\n]+/g, ' "$&" ')],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['title rows', `Driver e-mail list; January\nEmail:,hr@acme.example,,\n\n${CLEAN}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,\n')],
  ['a rule under the header', CLEAN.replace('\n', '\n----,-----,----\n')],
  ['empty columns', CLEAN.replaceAll('\n', ',,\n')],
  ['the header on each page', CLEAN.replace('Sam', 'Name,Email,Role\nSam')],
])('a file with %s reads like a clean one', (_form, content) => {
  expect(peopleIn(content)).toEqual([ZOE, SAM]);
  expect(badRowsIn(content)).toEqual([]);
});

describe('columns', () => {
  test.each([
    'EMAIL',
    'E-Mail',
    'email_address',
    'employeeEmail',
    'Driver’s e-mail',
    'Work Email *',
    'Email - Primary Work',
    'Adresse e-mail',
    'E-Mail-Adresse',
  ])('“%s” holds the address', (heading) => {
    expect(peopleIn(`Name,${heading}\nSam Roy,sam@acme.example`)).toEqual([SAM]);
  });

  test.each(['Line manager e-mail', 'Manager Work Email', 'Personal email', 'Email'])(
    '“%s” gives way to “Work email”',
    (heading) => {
      const file = `Name,${heading},Work email\nSam Roy,other@acme.example,sam@acme.example`;

      expect(peopleIn(file)).toEqual([SAM]);
    },
  );

  test.each([
    ['Surname,Forename', 'Roy,Sam'],
    ['Employee name,First Name,Last Name', '"Roy, Sam",Sam,Roy'],
    ['Nom,Prénom', 'Roy,Sam'],
    ['Name,Surname', 'Sam,Roy'],
    ['Name,Surname', 'Sam Roy,Roy'],
    ['Name', '"Roy, Sam"'],
    ['Nom Prénom', 'Roy Sam'],
    ['Prénom et nom', 'Sam Roy'],
    ['Nom de naissance,Nom d’usage,Prénom', 'Lee,Roy,Sam'],
    ['Preferred first name,First name,Last name', 'Sammy,Sam,Roy'],
    ['Manager first name,Manager last name,Employee', 'Kim,Lee,Sam Roy'],
    ['Next of kin surname,Passport forename,Passport surname', 'Lee,Sam,Roy'],
    ['Full name,First name', 'Sam Roy,Sam'],
    ['Manager name,Username,Name', 'Kim Lee,sroy,Sam Roy'],
  ])('the name is found in %s', (headings, cells) => {
    expect(peopleIn(`${headings},Email\n${cells},sam@acme.example`)).toEqual([SAM]);
  });

  test.each([
    'Manager email',
    'E-mail du responsable',
    'Emergency contact email',
    'Home email',
    'E-mail personnel',
    'Mail N+1',
  ])('“%s” is not taken for the address, even with no other', (heading) => {
    expect(peopleIn(`Name,${heading}\nSam Roy,kim@acme.example`)).toEqual([]);
  });

  test('under headings that we do not know, the addresses that differ are people’s own', () => {
    const file =
      'Esimies,Sähköposti\nkim@acme.example,zoe@acme.example\nkim@acme.example,sam@acme.example';

    expect(peopleIn(file)).toMatchObject([{ email: ZOE.email }, { email: SAM.email }]);
  });
});

describe('rows', () => {
  test.each([
    'Sam@ACME.example',
    'Sam <sam@acme.example>',
    'mailto:sam@acme.example',
    "'sam@acme.example",
    'sam@acme.example\u200b',
  ])('“%s” is Sam’s address', (cell) => {
    expect(peopleIn(`Name,Email\nSam Roy,${cell}`)).toEqual([SAM]);
  });

  test.each([
    ['Kim Lee,,driver', 'It has no e-mail address.'],
    ['Kim Lee,kim@acme,', '“kim@acme” is not one e-mail address.'],
    ['Kim Lee,a@acme.example b@acme.example,', 'is not one e-mail address.'],
    ['Lee, Kim,kim@acme.example,driver', 'It has more cells than the header.'],
    [`${'K'.repeat(81)},kim@acme.example,`, 'The name is longer than 80 characters.'],
  ])('the row %s is named with its line and cause', (row, cause) => {
    expect(badRowsIn(CLEAN + row)).toMatchObject([
      { line: 4, problem: expect.stringContaining(cause) },
    ]);
    expect(peopleIn(CLEAN + row)).toEqual([ZOE, SAM]);
  });

  test.each([
    ['Delivery driver', 'driver'],
    ['Ｄｒｉｖｅｒ.', 'driver'],
    ['FLEET MANAGER', 'manager'],
  ])('the role “%s” is %s', (cell, role) => {
    expect(peopleIn(`Email,Role\nsam@acme.example,${cell}`)).toMatchObject([{ role }]);
  });

  test.each([
    ['Role', 'Warehouse operative'],
    ['Job title', 'Driver'],
  ])('under “%s” and beside “%s”, the title “Fleet manager” makes no manager', (heading, title) => {
    const file = `Email,${heading}\nzoe@acme.example,Fleet manager\nsam@acme.example,${title}`;

    expect(peopleIn(file)).toMatchObject([{ role: 'driver' }, { role: 'driver' }]);
  });

  test.each([
    ['LE GALL Jean Marie', 'Jean Marie LE GALL'],
    ['Le Gall Jean', 'Le Gall Jean'],
    ['Martin Martin', 'Martin Martin'],
  ])('under “Nom Prénom”, %s is %s', (cell, displayName) => {
    expect(peopleIn(`Nom Prénom;Courriel\n${cell};jean@acme.example`)).toMatchObject([
      { displayName },
    ]);
  });

  test.each([
    ['00742', '00742'],
    ['="00742"', '00742'],
    ["'00742", '00742'],
    ['10742.0', '10742'],
    ['10,742', '10742'],
    ['1.07420E+04', '10742'],
    ['LDS-7.0', 'LDS-7.0'],
    ['5501E2', '5501E2'],
    ['N/A', ''],
  ])('the employee number %s is “%s”', (cell, employeeNumber) => {
    expect(readStaffFile(`Email;Staff no.\nsam@acme.example;${cell}`)).toMatchObject([
      { employeeNumber },
    ]);
  });

  test('an employee number that a spreadsheet has rounded is not believed', () => {
    const [{ problem }] = badRowsIn('Email,Employee ID\nsam@acme.example,1.23457E+11');

    expect(problem).toContain('Format its column as text');
  });

  test.each([
    ['en_GB', 'en'],
    ['Anglais', 'en'],
    ['FRA', 'fr'],
    ['Français (Canada)', 'fr'],
    ['Polish', undefined],
  ])('the language “%s” is %s', (cell, language) => {
    expect(readStaffFile(`Email,Language\nsam@acme.example,${cell}`)).toMatchObject([{ language }]);
  });

  test('line numbers count titles, empty lines and the lines inside a cell', () => {
    const file = 'Staff\r\n\r\nEmail,Notes\r\nsam@acme.example,"Early\r\nshift"\r\n\r\nkim,';

    expect(badRowsIn(file)).toMatchObject([{ line: 7 }]);
  });

  test.each(['Sam "Ace" Roy', 'Sam Roy, Jr.', 'Mª José Ruiz', '李 明'])(
    'the name %s stays as written',
    (name) => {
      expect(peopleIn(`Name;Email\n${name};sam@acme.example`)).toMatchObject([
        { displayName: name },
      ]);
    },
  );
});

test.each([
  ['an .xlsx', 'PK\x03\x04\x14\0', 'If it is a workbook'],
  ['a picture', '\x89PNG\r\n\0\0', 'not readable text'],
  ['an empty file', '\n', 'The file is empty'],
  ['a header alone', 'Name,Email\n', 'nobody under it'],
  ['a file with no header', 'Sam,sam@acme.example', 'No column is headed “Email”'],
  ['a file of too many columns', `Email${',a'.repeat(1000)}\na`, 'more than 1,000 columns'],
  ['a quote that never closes', CLEAN.replace('Sam', '"Sam'), 'on line 3 is not closed'],
  ['a quote that swallows a row', CLEAN.replace('Zoë', '"Zoë').replace('Roy', 'Roy"'), 'line 2'],
  ['a file of too many people', `Email\n${'a\n'.repeat(20_001)}`, 'more than 20,000 people'],
  ['a file of too many lines', CLEAN + '\n'.repeat(50_000), 'more than 50,000 lines'],
  ['an endless line', CLEAN + ','.repeat(10_001), 'Line 4 is longer than 10,000 characters'],
])('%s is refused with its cause', (_kind, content, cause) => {
  expect(() => readStaffFile(content)).toThrow(cause);
});

test('a damaged file is refused with a cause, or gives people who can be invited', async () => {
  const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('"', ',', '\n', '\t', '\r'));
  const damage = fc.array(fc.tuple(fc.nat(CLEAN.length), junk), { maxLength: 4 });

  const holds = fc.property(damage, (insertions) => {
    const file = insertions.reduce(
      (text, [at, more]) => text.slice(0, at) + more + text.slice(at),
      CLEAN,
    );
    try {
      const people = peopleIn(file).filter(({ displayName }) => displayName);
      expect(inviteeSchema.array().parse(people)).toMatchObject(people);
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
    }
  });
  await fc.assert(holds, { numRuns: 500 });
});
