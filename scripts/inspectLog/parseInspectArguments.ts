import { WEIGHT_UNITS } from '@/domain/weight';
import type { Answers } from '@/logImport/resolveLog';
import { getOnlyFilePath, parseChoice, splitArguments } from '../analyze/commandArguments';

export const USAGE =
  'Usage: npm run inspect-log -- <export.csv> [--unit kg|lb] [--date-order day-first|month-first] [--json]';

const OPTIONS = {
  unit: { type: 'string' },
  'date-order': { type: 'string' },
  json: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

interface InspectRequest {
  filePath: string;
  answers: Answers;
  isJson: boolean;
}

export function parseInspectArguments(args: string[]): InspectRequest | 'help' {
  const { values, positionals } = splitArguments(args, OPTIONS, USAGE);
  if (values.help) return 'help';
  const answers: Answers = {};
  if (values.unit !== undefined)
    answers.weightUnit = parseChoice('unit', values.unit, WEIGHT_UNITS);
  if (values['date-order'] !== undefined) {
    const order = parseChoice('date-order', values['date-order'], ['day-first', 'month-first']);
    answers.dateOrder = order === 'day-first' ? 'dayFirst' : 'monthFirst';
  }
  return { filePath: getOnlyFilePath(positionals, USAGE), answers, isJson: values.json };
}
