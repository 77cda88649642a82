import { parse } from 'papaparse';

import { findMaximum } from '@/math/arrays';
import { LogFileError } from '../logFileError';
import { findColumns, findMissingColumnName, type Columns } from './columns';

const DELIMITERS = [',', ';', '\t'];
/** A title and export details may stand above the header. */
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_HEADER_LENGTH = 4000;
/** A line with fewer known names is not the header of an export. */
const MIN_MATCH_COUNT = 4;

export interface Header {
  columns: Columns;
  delimiter: string;
  hasSpaceAfterDelimiter: boolean;
  lineNumber: number;
  /** The index in the text at which the line after the header starts. */
  endIndex: number;
}

/** text is the start of the file, with line feeds as line ends. */
export function findHeader(text: string): Header {
  if (text.trim() === '') throw new LogFileError({ cause: 'emptyFile' }, 'The file is empty.');
  let endIndex = 0;
  const candidates = text.split('\n', MAX_HEADER_LINE_NUMBER).flatMap((line, lineIndex) => {
    endIndex += line.length + 1;
    return DELIMITERS.filter((delimiter) => line.includes(delimiter)).map((delimiter) => {
      const [cells = []] = parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
      return {
        columns: findColumns(cells),
        delimiter,
        hasSpaceAfterDelimiter: line.includes(`${delimiter} `),
        lineNumber: lineIndex + 1,
        endIndex,
      };
    });
  });
  const header = findMaximum(candidates, ({ columns }) => columns.matchCount);
  if (!header || header.columns.matchCount < MIN_MATCH_COUNT) {
    throw new LogFileError(
      { cause: 'unknownFormat' },
      `None of the first ${MAX_HEADER_LINE_NUMBER} lines is the header of a Strong, Hevy, FitNotes or Formline export.`,
    );
  }
  const columnName = findMissingColumnName(header.columns);
  if (columnName) {
    throw new LogFileError(
      { cause: 'missingColumn', source: header.columns.source, columnName },
      `The header on line ${header.lineNumber} has no ${columnName} column.`,
    );
  }
  return header;
}
