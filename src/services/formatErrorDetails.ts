import { findErrorCategory, getErrorProperty, listErrorChain } from '@/domain/errorCategory';

const MAX_FRAME_COUNT = 8;
const MAX_FRAME_LENGTH = 120;
const IDENTIFIER_PATTERN = /^[A-Za-z][\w-]{0,59}$/;
const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;
const DIRECTORY_OR_QUERY_PATTERN = /[^\s(]*\/|\?[^:]*/g;

function getIdentifier(error: unknown, propertyName: string): string | null {
  const value = getErrorProperty(error, propertyName);
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : null;
}

function listStackFrames(error: unknown): string[] {
  const stack = getErrorProperty(error, 'stack');
  if (typeof stack !== 'string') return [];
  // The stack starts with the message, whose lines can have the format of a frame.
  return stack
    .replace(String(getErrorProperty(error, 'message')), '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) => line.replace(DIRECTORY_OR_QUERY_PATTERN, '').slice(0, MAX_FRAME_LENGTH));
}

function formatSingleError(error: unknown): string {
  const code = getIdentifier(error, 'code');
  const category = findErrorCategory(error);
  const summaryParts = [
    getIdentifier(error, 'name') ?? typeof error,
    code && `code=${code}`,
    category && `category=${category}`,
  ];
  return [summaryParts.filter(Boolean).join(' '), ...listStackFrames(error)].join('\n');
}

/**
 * Omits the message. Messages quote SQL arguments, rejected values, file names and notes in no fixed
 * format, so redaction by pattern would miss some.
 */
export function formatErrorDetails(error: unknown): string {
  return listErrorChain(error).map(formatSingleError).join('\nCaused by ');
}
