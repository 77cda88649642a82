import { MAX_NAME_LENGTH } from '@/domain/log/setValues';
import {
  EQUIPMENT_TYPES,
  LOGGING_MODES,
  type BodyArea,
  type Equipment,
  type Exercise,
  type LoggingMode,
} from '@/exercises/library/exercise';
import { LOGGING_MODE_LABELS } from '@/exercises/library/labels';
import { matchExerciseName } from '@/exercises/library/matchExerciseName';
import { createKeywordLookup, normalizeText } from './parsing/normalizeText';
import { listSets, type Workout } from './resolveLog';
import type { SourceExercise, SourceSet } from './sourceLog';

const parseArea = createKeywordLookup<BodyArea>({
  chest: 'chest|pectorals',
  back: 'back|lats|back (upper)|back (lower)|trapezius',
  shoulders: 'shoulders|deltoids',
  arms: 'arms|biceps|triceps|forearms',
  core: 'core|abs|obliques|abdominals (upper)|abdominals (lower)',
  quads: 'quads|quadriceps|legs',
  hamstrings: 'hamstrings',
  glutes: 'glutes|gluteals',
  calves: 'calves',
});

export interface ExerciseUsage {
  source: SourceExercise;
  /** The name, with the equipment where the file has that in a column. */
  label: string;
  sets: SourceSet[];
}

function findEquipment(text: string): Equipment | null {
  const words = normalizeText(text).split(' ');
  return EQUIPMENT_TYPES.find((equipment) => words.includes(equipment)) ?? null;
}

function getLabel({ name, equipment, customMode }: SourceExercise): string {
  const isImplied = customMode !== '' || !findEquipment(equipment) || !!findEquipment(name);
  return isImplied ? name : `${name} (${equipment})`;
}

/** Returns the file's exercises, those with the most sets first. */
export function listExerciseUsage(workouts: Workout[]): ExerciseUsage[] {
  const usageBySource = new Map<SourceExercise, ExerciseUsage>();
  for (const set of listSets(workouts)) {
    const source = set.exercise;
    const usage = usageBySource.get(source) ?? { source, label: getLabel(source), sets: [] };
    usageBySource.set(source, usage);
    usage.sets.push(set);
  }
  return [...usageBySource.values()].sort(
    (first, second) => second.sets.length - first.sets.length,
  );
}

/** Matches by exact name or alias. A name alone does not match an exercise with other equipment. */
export function matchBuiltInExercise({ source, label }: ExerciseUsage): Exercise | null {
  if (source.customMode !== '') return null;
  const exercise = matchExerciseName(source.name);
  if (label === source.name || exercise?.equipment === findEquipment(source.equipment)) {
    return exercise;
  }
  return matchExerciseName(label);
}

function inferLoggingMode({ source, sets }: ExerciseUsage): LoggingMode {
  const statedMode = LOGGING_MODES.find(
    (mode) => normalizeText(LOGGING_MODE_LABELS[mode]) === normalizeText(source.customMode),
  );
  if (statedMode) return statedMode;
  const repSets = sets.filter(({ repCount }) => repCount > 0);
  if (repSets.length * 2 < sets.length) {
    return sets.some(({ distance }) => distance > 0) ? 'distance' : 'time';
  }
  if (/assist|asistid/i.test(source.name)) return 'assisted';
  const loadedSetCount = repSets.filter(({ weight }) => weight > 0).length;
  return loadedSetCount * 2 >= repSets.length ? 'weightReps' : 'bodyweight';
}

/** Describes the exercise that an unmatched name becomes. */
export function inferCustomExercise(usage: ExerciseUsage): Omit<Exercise, 'id'> {
  const { source, label } = usage;
  const loggingMode = inferLoggingMode(usage);
  const equipment = findEquipment(source.equipment) ?? findEquipment(source.name);
  return {
    name: label.slice(0, MAX_NAME_LENGTH).trim(),
    area: parseArea(source.category.split(',')[0] ?? '') ?? 'fullBody',
    equipment: equipment ?? (loggingMode === 'bodyweight' ? 'bodyweight' : 'other'),
    loggingMode,
    profileId: null,
    isArchived: false,
  };
}
