import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatBytes } from '@/domain/storage';
import { SOURCE_LABELS } from '@/logImport/labels';
import { MAX_LINE_COUNT, MAX_LOG_FILE_BYTES } from '@/logImport/limits';
import type { Glyph } from '@/ui/content/Icon';
import { MAX_RECORD_BYTES } from '@/useCases/transfer/backupFormat';
import type { TransferProblem } from '@/useCases/transfer/transferError';
import type { TransferTask } from './transferStep';

interface ProblemText {
  icon: Glyph;
  title: string;
  message: string;
}

const EXPORT_AGAIN = 'Export it again, and choose it without opening it in another app.';

const CANCELLED_TEXTS: Record<TransferTask, [title: string, message: string]> = {
  backUp: ['Backup cancelled', 'No backup was saved.'],
  exportCsv: ['Export cancelled', 'No file was saved.'],
  inspect: ['Cancelled', 'The file was not read to its end.'],
  restore: ['Restore cancelled', 'Nothing from the backup was kept.'],
  import: ['Import cancelled', 'Nothing from the file was kept.'],
};

const ERROR_TEXTS: Record<TransferTask, [title: string, message: string]> = {
  backUp: ['The file was not made', 'Formline could not write or share it.'],
  exportCsv: ['The file was not made', 'Formline could not write or share it.'],
  inspect: ['The file was not checked', 'Formline hit an error while comparing it with your log.'],
  restore: ['The restore did not finish', 'Formline could not save the sets.'],
  import: ['The import did not finish', 'Formline could not save the sets.'],
};

function createText(icon: Glyph, title: string, message: string): ProblemText {
  return { icon, title, message };
}

export function describeProblem(task: TransferTask, problem: TransferProblem | null): ProblemText {
  switch (problem?.cause) {
    case undefined:
      return createText(TriangleAlert, ...ERROR_TEXTS[task]);
    case 'cancelled':
      return createText(CircleSlash, ...CANCELLED_TEXTS[task]);
    case 'unknownFormat':
      return createText(
        FileQuestionMark,
        'Not an export or a backup',
        'Choose a CSV export from Strong, Hevy, FitNotes or Formline, or a Formline backup.',
      );
    case 'notUtf8':
      return createText(
        FileQuestionMark,
        'This file is not CSV text',
        'Choose the export itself, not a workbook or a ZIP file. If a spreadsheet saved it, save it again as “CSV UTF-8”.',
      );
    case 'emptyFile':
      return createText(
        FileX,
        'This file is empty',
        'The export or the download did not finish. Make it again.',
      );
    case 'tooLarge':
      return createText(
        FileX,
        'This file is too large',
        `It has ${formatBytes(problem.byteCount)}. An export can have up to ${formatBytes(MAX_LOG_FILE_BYTES)}, which holds more than 250,000 sets.`,
      );
    case 'tooManyLines':
      return createText(
        FileX,
        'This file is too long',
        `An export can have up to ${MAX_LINE_COUNT.toLocaleString('en-GB')} lines.`,
      );
    case 'missingColumn':
      return createText(
        FileX,
        'A column is missing',
        `This looks like a ${SOURCE_LABELS[problem.source]} export, but it has no ${problem.columnName} column. ${EXPORT_AGAIN}`,
      );
    case 'unclosedQuote':
      return createText(
        FileX,
        'This file is damaged',
        `Line ${problem.lineNumber} has a quotation mark that is never closed. ${EXPORT_AGAIN}`,
      );
    case 'mixedDateOrder':
      return createText(
        CalendarX,
        'The dates disagree',
        `“${problem.dayFirstText}” has the day first, but “${problem.monthFirstText}” has the month first. ${EXPORT_AGAIN}`,
      );
    case 'newer':
      return createText(
        CircleArrowUp,
        'Update Formline first',
        'This backup was made by a newer version. Update the app, then restore it again.',
      );
    case 'damaged':
      return createText(
        FileX,
        'This backup is damaged',
        'The file is incomplete or has been changed. Copy it to this phone again, or make a new backup.',
      );
    case 'recordTooLarge':
      return createText(
        FileX,
        'A record is too large',
        `One record in this file is over ${formatBytes(MAX_RECORD_BYTES)}, more than Formline ever writes. Make a new backup.`,
      );
    case 'unreadable':
      return task === 'backUp'
        ? createText(FileX, 'A video did not open', 'Try again, or back up without videos.')
        : createText(
            FileX,
            'The file did not open',
            'If it is in cloud storage, download it to this phone and choose it again.',
          );
    case 'noSpace':
      return createText(
        HardDrive,
        'Not enough space',
        `This needs ${formatBytes(problem.requiredBytes)}, and only ${formatBytes(problem.freeBytes)} is free.`,
      );
    case 'storageFull':
      return createText(
        HardDrive,
        'Not enough space',
        'This phone is out of space. Free some, then try again.',
      );
  }
}
