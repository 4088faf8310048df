import { pipeline } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';
import { streamResponse } from '../../http/stream-response.js';
import type { ExportQuery } from './exports.schemas.js';

export type CsvCell = string | number | null | undefined;

export interface CsvTable {
  name: string;
  /** The header, then the records. */
  rows: AsyncIterable<CsvCell[]>;
}

export function streamCsv(
  response: Response,
  { from, to, decimalSeparator }: ExportQuery,
  { name, rows }: CsvTable,
): Promise<void> {
  response.attachment(`${name}-${from}-${to}.csv`).set('Cache-Control', 'no-store');
  // Excel needs the BOM to read UTF-8, and would evaluate a cell that starts like a formula.
  const stringifier = stringify({
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    delimiter: decimalSeparator === ',' ? ';' : ',',
    record_delimiter: 'windows',
  });
  // An error from `rows` destroys the stringifier, so `streamResponse` reports it.
  pipeline(rows, stringifier, () => undefined);
  return streamResponse(response, stringifier);
}
