import { parse } from 'papaparse';

import { MAX_LINE_COUNT } from '../limits';
import { LogFileError } from '../logFileError';
import type { Columns } from './columns';
import { findHeader, type Header } from './findHeader';

/** The header is searched in this much text. No record is longer unless a quote is left open. */
const MAX_RECORD_LENGTH = 100_000;
/** A carriage return at the end of a chunk may be the first half of a CRLF. */
const LINE_ENDS = /\r\n|\r(?!$)/g;

export interface CsvRecord {
  cells: string[];
  lineNumber: number;
}

function countLineFeeds(text: string): number {
  let count = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) count++;
  return count;
}

/** Splits chunks of text into the records below the header, and keeps only the incomplete one. */
export class RecordReader {
  private pendingText = '';
  private header: Header | null = null;
  private lineNumber = 1;

  constructor(private readonly onRecord: (record: CsvRecord, columns: Columns) => void) {}

  write(chunk: string): void {
    this.pendingText = (this.pendingText + chunk).replace(LINE_ENDS, '\n');
    if (this.header || this.pendingText.length >= MAX_RECORD_LENGTH) this.readRecords();
    if (this.pendingText.length > MAX_RECORD_LENGTH) throw this.createQuoteError();
  }

  end(): Columns {
    this.pendingText = `${this.pendingText}\n`.replace(LINE_ENDS, '\n');
    const { columns } = this.readRecords();
    if (this.pendingText !== '') throw this.createQuoteError();
    return columns;
  }

  private readRecords(): Header {
    if (!this.header) {
      this.header = findHeader(this.pendingText);
      this.pendingText = this.pendingText.slice(this.header.endIndex);
      this.lineNumber = this.header.lineNumber + 1;
    }
    const { columns, delimiter, hasSpaceAfterDelimiter } = this.header;
    // Papa Parse recognizes a quote only as the first character of a cell.
    if (hasSpaceAfterDelimiter) {
      this.pendingText = this.pendingText.split(`${delimiter} "`).join(`${delimiter}"`);
    }
    // Papa Parse drops a leading byte order mark, which would shift its cursor.
    const input = this.pendingText.replace(/^\uFEFF+/, '');
    let startIndex = 0;
    parse<string[]>(input, {
      delimiter,
      newline: '\n',
      step: ({ data: cells, errors, meta: { cursor } }) => {
        const text = input.slice(startIndex, cursor);
        if (!text.endsWith('\n') || errors.some(({ code }) => code === 'MissingQuotes')) return;
        const lineCount = countLineFeeds(text);
        // After a stray quote the parser reads the following lines as part of one cell.
        if (errors.length > 0 && lineCount > 1) throw this.createQuoteError();
        this.onRecord({ cells, lineNumber: this.lineNumber }, columns);
        this.lineNumber += lineCount;
        startIndex = cursor;
      },
    });
    this.pendingText = input.slice(startIndex);
    if (this.lineNumber > MAX_LINE_COUNT) {
      const message = `The file has more than ${MAX_LINE_COUNT} lines.`;
      throw new LogFileError({ cause: 'tooManyLines' }, message);
    }
    return this.header;
  }

  private createQuoteError(): LogFileError {
    const { lineNumber } = this;
    return new LogFileError(
      { cause: 'unclosedQuote', lineNumber },
      `Line ${lineNumber} has a quotation mark that is not closed.`,
    );
  }
}
