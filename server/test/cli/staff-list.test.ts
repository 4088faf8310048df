import { describe, expect, it } from 'vitest';
import { parseStaffList } from '../../src/cli/import/staff-list.js';

describe('parseStaffList', () => {
  it.each([
    ['commas', 'email,name,role,team\newa@acme.test,"Wójcik, Ewa",manager,Field'],
    ['semicolons and CRLF', 'email;name;role;team\r\newa@acme.test;Wójcik, Ewa;manager;Field\r\n'],
    [
      'tabs and an empty cell',
      'phone\temail\tname\trole\tteam\n\tewa@acme.test\tWójcik, Ewa\tmanager\tField',
    ],
    [
      'a BOM and quotes',
      '\ufeff"email";"name";"role";"team"\n"ewa@acme.test";"Wójcik, Ewa";"manager";"Field"',
    ],
    [
      'another header case and order',
      'Team;Full Name;ROLE;E-Mail\nField;Wójcik, Ewa;Manager;EWA@acme.test',
    ],
    [
      'stray spaces',
      'email , name, role, team\n ewa@acme.test\u00a0, "Wójcik,  Ewa", manager , Field ',
    ],
    [
      'a title and empty rows',
      'Staff, January\n;;;\nemail;name;role;team\n\newa@acme.test;Wójcik, Ewa;manager;Field\n;;;\n',
    ],
  ])('reads a file with %s', (_description, text) => {
    expect(parseStaffList(Buffer.from(text))).toMatchObject([
      { email: 'ewa@acme.test', name: 'Wójcik, Ewa', role: 'manager', team: 'Field' },
    ]);
  });

  it('names the line of each error', () => {
    const text = 'email,name,role\ninvalid,Ann,\n\nbo@acme.test,Bo,boss\ncy@acme.test,,\n';

    expect(() => parseStaffList(Buffer.from(text))).toThrow(
      /Line 2: email.*\nLine 4: role "boss".*\nLine 5: name/,
    );
  });

  it.each([
    [
      'a repeated email',
      'email,name\na@acme.test,A\nA@acme.test,B',
      'Line 3: a@acme.test is also on line 2',
    ],
    [
      'an unquoted separator',
      'email,name\na@acme.test,Berg, Anna',
      'Line 2: the row has more cells',
    ],
    ['no header', 'a@acme.test,Anna', 'No header row'],
    ['two name columns', 'email,name,full name\n', 'two columns have the same meaning'],
  ])('refuses a file with %s', (_description, text, expectedMessage) => {
    expect(() => parseStaffList(Buffer.from(text))).toThrow(expectedMessage);
  });

  it.each([
    Buffer.from('email,name\na@acme.test,Tomás', 'latin1'),
    Buffer.from('\ufeffemail\tname', 'utf16le'),
  ])('says how to save non-UTF-8 file %#', (content) => {
    expect(() => parseStaffList(content)).toThrow('save it as "CSV UTF-8"');
  });
});
