import { CsvError, parse } from 'csv-parse/sync';
import { z } from 'zod';
import { ROLES } from '../../database/models/membership.js';
import { titleSchema } from '../../http/schemas.js';
import { emailSchema } from '../../modules/users/users.schemas.js';
import { OperatorError } from '../../process.js';

const DELIMITERS = [',', ';', '\t'];

// Keyed by the header's letters in lower case.
const FIELDS_BY_HEADER = new Map([
  ['email', 'email'],
  ['emailaddress', 'email'],
  ['workemail', 'email'],
  ['name', 'name'],
  ['fullname', 'name'],
  ['displayname', 'name'],
  ['role', 'role'],
  ['team', 'team'],
]);

const personSchema = z.object({
  email: z.string('is empty').pipe(emailSchema),
  name: z.string('is empty').pipe(titleSchema),
  role: z.string().toLowerCase().pipe(z.enum(ROLES)).default('member'),
  team: titleSchema.optional(),
});

export type StaffMember = z.infer<typeof personSchema> & { lineNumber: number };

interface CsvRow {
  lineNumber: number;
  cells: string[];
}

function decodeUtf8(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new OperatorError(
      'The file is not UTF-8 text. In Excel, save it as "CSV UTF-8"; in Google Sheets, download it as CSV.',
    );
  }
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  // csv-parse counts a quoted CRLF as two lines, so line endings are unified first.
  parse(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    skip_records_with_empty_values: true,
    on_record: (cells, { lines }) => {
      rows.push({
        lineNumber: lines,
        cells: cells.map((cell) => cell.normalize().replace(/\s+/g, ' ').trim()),
      });
      return null;
    },
  });
  return rows;
}

function getFieldNames({ cells }: CsvRow): (string | undefined)[] {
  return cells.map((cell) => FIELDS_BY_HEADER.get(cell.toLowerCase().replace(/[^a-z]/g, '')));
}

function isHeader(row: CsvRow): boolean {
  return getFieldNames(row).includes('email') && getFieldNames(row).includes('name');
}

// The delimiter is the one that yields a header. csv-parse's `delimiter_auto` fails on non-ASCII text.
function findTable(text: string): { header: CsvRow; rows: CsvRow[] } {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(text, delimiter);
    const header = rows.find(isHeader);
    if (header) {
      return { header, rows: rows.slice(rows.indexOf(header) + 1) };
    }
  }
  throw new OperatorError('No header row has the columns "email" and "name".');
}

function parsePerson({ lineNumber, cells }: CsvRow, header: CsvRow): StaffMember | string {
  if (cells.slice(header.cells.length).some(Boolean)) {
    return `the row has more cells than the header; put a value that contains the separator in quotes`;
  }
  const values = Object.fromEntries(
    getFieldNames(header).map((field, index) => [field ?? '', cells[index] || undefined]),
  );
  const result = personSchema.safeParse(values);
  return result.success
    ? { ...result.data, lineNumber }
    : result.error.issues
        .map(({ path, message }) => `${path.join()} "${values[path.join()] ?? ''}": ${message}`)
        .join('; ');
}

function parsePeople(text: string): StaffMember[] {
  const { header, rows } = findTable(text);
  const fieldNames = getFieldNames(header).filter(Boolean);
  if (new Set(fieldNames).size < fieldNames.length) {
    throw new OperatorError(
      `Line ${header.lineNumber}: two columns have the same meaning (${fieldNames.join(', ')})`,
    );
  }

  const peopleByEmail = new Map<string, StaffMember>();
  const errorMessages: string[] = [];
  for (const row of rows) {
    const person = parsePerson(row, header);
    if (typeof person === 'string') {
      errorMessages.push(`Line ${row.lineNumber}: ${person}`);
    } else if (peopleByEmail.has(person.email)) {
      errorMessages.push(
        `Line ${row.lineNumber}: ${person.email} is also on line ${peopleByEmail.get(person.email)?.lineNumber}`,
      );
    } else {
      peopleByEmail.set(person.email, person);
    }
  }
  if (errorMessages.length > 0) {
    throw new OperatorError([...errorMessages, 'Nothing was imported.'].join('\n'));
  }
  return [...peopleByEmail.values()];
}

/** Reads a staff list as spreadsheets save CSV. It throws one error that names every bad line. */
export function parseStaffList(content: Uint8Array): StaffMember[] {
  try {
    return parsePeople(decodeUtf8(content));
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(error.message) : error;
  }
}
