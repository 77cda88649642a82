import type {
  SkippedLine,
  SkipReason,
  SourceEntry,
  SourceExercise,
  SourceLog,
  SourceSet,
  SourceWorkout,
} from '../sourceLog';
import type { Columns } from './columns';
import { LogLine } from './LogLine';
import { normalizeText } from './normalizeText';
import { parseDurationSec } from './parseQuantity';
import { RecordReader, type CsvRecord } from './RecordReader';

const MAX_EXCERPT_LENGTH = 160;
/** Strong translates W, D and F into one letter, and Rest Timer and Note into words. */
const MAX_SET_LETTER_LENGTH = 2;

function joinNotes(note: string, addition: string): string {
  if (note.includes(addition)) return note;
  return note === '' ? addition : `${note}\n${addition}`;
}

function collapseSpaces(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ');
}

/** Builds a SourceLog from the text of an export, which it takes in chunks of any size. */
export class LogParser {
  private readonly reader = new RecordReader((record, columns) => this.addRecord(record, columns));
  private readonly workoutsByKey = new Map<string, SourceWorkout>();
  private readonly exercisesByText = new Map<string, SourceExercise>();
  private readonly exercisesByKey = new Map<string, SourceExercise>();
  private readonly entriesByWorkout = new Map<SourceWorkout, Map<SourceExercise, SourceEntry>>();
  private readonly letterSets = new Map<SourceEntry, Set<SourceSet>>();
  private readonly skippedLines: SkippedLine[] = [];
  private hasDecimalComma = false;

  /** Throws a LogFileError, as does end. */
  write(chunk: string): void {
    this.reader.write(chunk);
  }

  end(): SourceLog {
    const { source, weightColumns } = this.reader.end();
    this.letterSets.forEach((sets, entry) => assignLetterTypes(entry, sets));
    return {
      source,
      headerUnit: weightColumns[0]?.unit ?? null,
      hasDecimalComma: this.hasDecimalComma,
      workouts: [...this.workoutsByKey.values()],
      skippedLines: this.skippedLines,
    };
  }

  private addRecord({ cells, lineNumber }: CsvRecord, columns: Columns): void {
    const line = new LogLine(cells, columns);
    const reason = line.isBlank() ? null : this.addLine(line, lineNumber);
    if (!reason) return;
    this.skippedLines.push({
      lineNumber,
      reason,
      excerpt: line.getExcerpt().slice(0, MAX_EXCERPT_LENGTH),
    });
  }

  private addLine(line: LogLine, lineNumber: number): SkipReason | null {
    if (!line.hasExpectedCellCount()) return 'wrongColumnCount';
    const name = line.getText('exercise');
    if (name === '') return 'noExerciseName';
    const measures = line.readMeasures();
    if (typeof measures === 'string') return measures;
    this.hasDecimalComma ||= line.hasDecimalComma;

    // A negative weight is how FitNotes records assistance.
    const isAssisted = measures.weight < 0 && !/assist/i.test(name);
    const exercise = this.getExercise(isAssisted ? `${name} (Assisted)` : name, line);
    const entry = this.getEntry(line, exercise);
    const type = line.getSetType();
    const { repCount, durationSec, distance } = measures;
    const hasWord = type === null && line.getCell('setOrder').length > MAX_SET_LETTER_LENGTH;
    if (hasWord && repCount === 0 && distance === 0) {
      if (durationSec > 0) entry.restDurationSec = durationSec;
      return null;
    }
    if (repCount === 0 && durationSec === 0 && distance === 0) return 'noRepsTimeOrDistance';

    const set: SourceSet = {
      lineNumber,
      exercise,
      type: type ?? 'working',
      weight: Math.abs(measures.weight),
      weightUnit: measures.weightUnit,
      repCount,
      durationSec,
      distance,
      distanceUnit: measures.distanceUnit,
      rpe: measures.rpe,
      note: line.getText('setNote'),
      ambiguousMark: measures.ambiguousMark,
    };
    entry.sets.push(set);
    if (type === null)
      this.letterSets.set(entry, (this.letterSets.get(entry) ?? new Set()).add(set));
    return null;
  }

  private getExercise(name: string, line: LogLine): SourceExercise {
    const equipment = line.getCell('equipment');
    const text = `${name}\t${equipment}`;
    let exercise = this.exercisesByText.get(text);
    if (exercise) return exercise;
    const key = normalizeText(text) || text;
    exercise = this.exercisesByKey.get(key) ?? {
      key,
      name: collapseSpaces(name),
      equipment,
      category: line.getCell('category'),
      customMode: line.getCell('customMode'),
    };
    this.exercisesByKey.set(key, exercise);
    this.exercisesByText.set(text, exercise);
    return exercise;
  }

  private getWorkout(line: LogLine): SourceWorkout {
    const startText = `${line.getCell('start')} ${line.getCell('timeOfDay')}`.trim();
    const name = line.getText('workoutName');
    const key = `${startText}\t${line.getCell('workoutNumber')}\t${name}`;
    let workout = this.workoutsByKey.get(key);
    if (!workout) {
      const durationSec = parseDurationSec(line.getCell('workoutDuration')) || null;
      const endText = line.getCell('end');
      workout = {
        startText,
        endText,
        durationSec,
        name: collapseSpaces(name),
        note: '',
        entries: [],
      };
      this.workoutsByKey.set(key, workout);
      this.entriesByWorkout.set(workout, new Map());
    }
    workout.note ||= line.getText('workoutNote');
    return workout;
  }

  private getEntry(line: LogLine, exercise: SourceExercise): SourceEntry {
    const workout = this.getWorkout(line);
    const entries = this.entriesByWorkout.get(workout)!;
    let entry = entries.get(exercise);
    if (!entry) {
      const restText = line.getCell('rest');
      const restDurationSec = restText === '' ? null : parseDurationSec(restText);
      entry = { exercise, note: '', supersetId: null, restDurationSec, sets: [] };
      entries.set(exercise, entry);
      workout.entries.push(entry);
    }
    entry.note = joinNotes(entry.note, line.getText('exerciseNote'));
    entry.supersetId ??= line.getCell('superset') || null;
    return entry;
  }
}

/**
 * A translated letter does not name its type: the French É stands for both échauffement and échec.
 * Before the numbered sets it is a warm-up, and after the first of them a set to failure.
 */
function assignLetterTypes({ sets }: SourceEntry, letterSets: Set<SourceSet>): void {
  const firstNumberedIndex = sets.findIndex(
    (set) => set.type === 'working' && !letterSets.has(set),
  );
  if (firstNumberedIndex < 0) return;
  sets.forEach((set, index) => {
    if (letterSets.has(set)) set.type = index < firstNumberedIndex ? 'warmUp' : 'failure';
  });
}
