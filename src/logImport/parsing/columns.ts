import type { WeightUnit } from '@/domain/weight';
import { findMaximum } from '@/math/arrays';
import type { DistanceUnit, LogSource } from '../sourceLog';
import { createKeywordLookup, normalizeText } from './normalizeText';
import { parseDistanceUnit, parseTimeUnit, parseWeightUnit } from './parseQuantity';

export type Field =
  | 'start'
  | 'timeOfDay'
  | 'end'
  | 'workoutNumber'
  | 'workoutName'
  | 'workoutNote'
  | 'workoutDuration'
  | 'exercise'
  | 'equipment'
  | 'category'
  | 'customMode'
  | 'exerciseNote'
  | 'superset'
  | 'rest'
  | 'setOrder'
  | 'setType'
  | 'setNote'
  | 'isWarmUp'
  | 'status'
  | 'weight'
  | 'weightUnit'
  | 'reps'
  | 'distance'
  | 'distanceUnit'
  | 'duration'
  | 'rpe'
  | 'rir';

/** A name may be followed by a unit, as in "Weight (kg)" and "distance_miles". */
const FIELD_LOOKUPS: Record<LogSource, (name: string) => Field | null> = {
  strong: createKeywordLookup<Field>({
    start: 'Date|Datum|Fecha|Data',
    workoutName:
      'Workout Name|Nom de l’entraînement|Nombre del entrenamiento|Nombre de entrenamiento|Nome do treino|Nome allenamento',
    workoutDuration: 'Duration|Workout Duration|Durée|Dauer|Duración|Duração|Durata',
    workoutNote:
      'Workout Notes|Workout-Notizen|Notes de l’entraînement|Notes d’entraînement|Notas del entrenamiento|Notas do treino',
    exercise:
      'Exercise Name|Nom de l’exercice|Name der Übung|Nombre del ejercicio|Nome do exercício|Nome esercizio',
    exerciseNote: 'Notes|Notizen|Notas|Note',
    setOrder:
      'Set Order|Ordre de la série|Reihenfolge festlegen|Orden de la serie|Orden de las series|Ordem da série|Ordine serie',
    weight: 'Weight|Poids|Gewicht|Peso|kg|lb|lbs',
    weightUnit: 'Weight Unit',
    reps: 'Reps|Wiederh.|Wiederholungen|Répétitions|Repeticiones|Repetições|Ripetizioni',
    distance: 'Distance|Entfernung|Distanz|Distancia|Distanza|km|mi',
    distanceUnit: 'Distance Unit',
    duration: 'Seconds|Secondes|Sekunden|Segundos|Secondi',
    rpe: 'RPE',
  }),
  hevy: createKeywordLookup<Field>({
    start: 'start_time',
    end: 'end_time',
    workoutName: 'title',
    workoutNote: 'description',
    exercise: 'exercise_title',
    exerciseNote: 'exercise_notes',
    superset: 'superset_id',
    setType: 'set_type',
    weight: 'weight',
    reps: 'reps',
    distance: 'distance',
    duration: 'duration',
    rpe: 'rpe',
  }),
  fitnotes: createKeywordLookup<Field>({
    start: 'Date|StartTime|Start Time',
    end: 'EndTime|End Time',
    workoutName: 'Name',
    exercise: 'Exercise',
    equipment: 'Equipment',
    category: 'Category|Categories',
    setNote: 'Comment|Note|Notes',
    isWarmUp: 'IsWarmup|Is Warmup',
    status: 'Status',
    weight: 'Weight',
    weightUnit: 'Weight Unit',
    reps: 'Reps',
    distance: 'Distance',
    distanceUnit: 'Distance Unit',
    duration: 'Time',
    rpe: 'RPE',
    rir: 'RIR',
  }),
  formline: createKeywordLookup<Field>({
    start: 'Date',
    timeOfDay: 'Start time',
    workoutNumber: 'Session',
    workoutName: 'Workout',
    workoutNote: 'Workout note',
    workoutDuration: 'Workout duration',
    exercise: 'Exercise',
    equipment: 'Equipment',
    category: 'Area',
    customMode: 'Own exercise',
    exerciseNote: 'Exercise note',
    superset: 'Superset',
    rest: 'Rest',
    setOrder: 'Set',
    setType: 'Set type',
    setNote: 'Set note',
    status: 'Status',
    weight: 'Weight',
    weightUnit: 'Unit',
    reps: 'Reps',
    distance: 'Distance',
    duration: 'Time',
    rpe: 'RPE',
  }),
};

/** Without one of these columns, sets would be imported with a value missing. */
const REQUIRED_COLUMN_NAMES = {
  start: 'date',
  exercise: 'exercise',
  weight: 'weight',
  reps: 'reps',
};

export interface Columns {
  source: LogSource;
  indices: Partial<Record<Field, number>>;
  /** FitNotes can have one in each unit. */
  weightColumns: { index: number; unit: WeightUnit | null }[];
  distanceUnit: DistanceUnit | null;
  /** Counts the cells up to the last one that has a name. */
  columnCount: number;
  /** Counts the names that the source is known to use. */
  matchCount: number;
}

function findField(source: LogSource, name: string): Field | null {
  const lookUpField = FIELD_LOOKUPS[source];
  const [, baseName = '', unitText = ''] = /^(.+) (\S+)$/.exec(name) ?? [];
  const field = lookUpField(baseName);
  const hasUnit =
    field === 'weight'
      ? parseWeightUnit(unitText)
      : field === 'distance'
        ? parseDistanceUnit(unitText)
        : parseTimeUnit(unitText) === 'second';
  return lookUpField(name) ?? (hasUnit ? field : null);
}

function matchColumns(source: LogSource, names: string[]): Columns {
  const columnCount = names.findLastIndex((name) => name !== '') + 1;
  const columns: Columns = {
    source,
    indices: {},
    weightColumns: [],
    distanceUnit: null,
    columnCount,
    matchCount: 0,
  };
  names.forEach((name, index) => {
    const field = findField(source, name);
    if (!field) return;
    const lastWord = name.slice(name.lastIndexOf(' ') + 1);
    if (field === 'weight') columns.weightColumns.push({ index, unit: parseWeightUnit(lastWord) });
    if (columns.indices[field] !== undefined) return;
    if (field === 'distance') columns.distanceUnit = parseDistanceUnit(lastWord);
    columns.indices[field] = index;
    columns.matchCount++;
  });
  return columns;
}

/** Returns the columns of the source that knows most of cells. */
export function findColumns(cells: string[]): Columns {
  const names = cells.map(normalizeText);
  const sources = Object.keys(FIELD_LOOKUPS) as LogSource[];
  const candidates = sources.map((source) => matchColumns(source, names));
  return findMaximum(candidates, ({ matchCount }) => matchCount)!;
}

export function findMissingColumnName({ indices }: Columns): string | null {
  const entry = Object.entries(REQUIRED_COLUMN_NAMES).find(([field]) => !(field in indices));
  return entry?.[1] ?? null;
}
