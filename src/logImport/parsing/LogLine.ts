import type { SetType } from '@/domain/log/setValues';
import type { WeightUnit } from '@/domain/weight';
import { unescapeFormula } from '../formulaEscape';
import type { SkipReason, SourceSet } from '../sourceLog';
import type { Columns, Field } from './columns';
import { createKeywordLookup } from './normalizeText';
import {
  parseDistanceUnit,
  parseDurationSec,
  parseQuantity,
  parseWeightUnit,
  type Quantity,
} from './parseQuantity';

const MAX_RPE = 10;

const parseSetType = createKeywordLookup<SetType>({
  warmUp: 'w|warmup|warm up',
  working: 'normal|working',
  drop: 'd|drop|dropset|drop set',
  failure: 'f|failure',
});
const parseFlag = createKeywordLookup({ yes: 'true|1|yes|wahr|vrai|verdadero|verdadeiro|vero' });
const parseStatus = createKeywordLookup({ notStarted: 'notstarted|not started' });

type Measures = Omit<SourceSet, 'lineNumber' | 'exercise' | 'type' | 'note'>;

/** FitNotes does not quote a comma in an exercise's name, which moves the later cells right. */
function joinExerciseCells(cells: string[], { indices, columnCount }: Columns): string[] {
  const { exercise = 0, weight = 0, reps = 0 } = indices;
  if (weight < exercise) return cells;
  for (let shift = 0; shift <= cells.length - columnCount; shift++) {
    const isNumeric = (index: number): boolean => !!parseQuantity(cells[index + shift] ?? '');
    if (!isNumeric(weight) || !isNumeric(reps)) continue;
    const name = cells.slice(exercise, exercise + shift + 1).join(', ');
    return [...cells.slice(0, exercise), name, ...cells.slice(exercise + shift + 1)];
  }
  return cells;
}

/** Reads the fields of one record. */
export class LogLine {
  private readonly cells: string[];
  /** Is set by readMeasures. */
  hasDecimalComma = false;

  constructor(
    sourceCells: string[],
    private readonly columns: Columns,
  ) {
    const cells = sourceCells.map((cell) => cell.trim());
    const isShifted = columns.source === 'fitnotes' && cells.length > columns.columnCount;
    this.cells = isShifted ? joinExerciseCells(cells, columns) : cells;
  }

  isBlank(): boolean {
    return this.cells.every((cell) => cell === '');
  }

  /** Empty cells may be added at the end, and those after the reps may be missing. */
  hasExpectedCellCount(): boolean {
    const { columnCount, indices } = this.columns;
    const minCount = Math.max(indices.reps ?? 0, indices.weight ?? 0) + 2;
    if (this.cells.length < Math.min(minCount, columnCount)) return false;
    return this.cells.every((cell, index) => index < columnCount || cell === '');
  }

  /** Quotes the cells by which the lifter can find the line. */
  getExcerpt(): string {
    const filledCells = this.cells.filter((cell) => cell !== '');
    if (!this.hasExpectedCellCount()) return filledCells.join(' · ');
    const values = (['weight', 'reps', 'duration', 'distance'] as const)
      .filter((field) => parseQuantity(this.getCell(field))?.value !== 0)
      .map((field) => `${field} ${this.getCell(field)}`);
    return [this.getCell('start'), this.getCell('exercise'), ...values].filter(Boolean).join(' · ');
  }

  getCell(field: Field): string {
    const index = this.columns.indices[field];
    return index === undefined ? '' : (this.cells[index] ?? '');
  }

  /** Returns a name or a note as the lifter typed it. */
  getText(field: Field): string {
    const cell = this.getCell(field);
    if (cell === '') return cell;
    if (this.columns.source === 'formline') return unescapeFormula(cell);
    return cell.includes('\\n') ? cell.replace(/ *\\n/g, '\n').trim() : cell;
  }

  /** Returns null when Strong's Set Order is a translated letter, or a word such as Rest Timer. */
  getSetType(): SetType | null {
    if (parseFlag(this.getCell('isWarmUp'))) return 'warmUp';
    if (this.columns.source !== 'strong') return parseSetType(this.getCell('setType')) ?? 'working';
    const setOrder = this.getCell('setOrder');
    return parseQuantity(setOrder) ? 'working' : parseSetType(setOrder);
  }

  readMeasures(): Measures | SkipReason {
    if (parseStatus(this.getCell('status'))) return 'notStarted';
    const weight = this.readWeight();
    const reps = parseQuantity(this.getCell('reps'));
    const distance = parseQuantity(this.getCell('distance'));
    const durationSec = parseDurationSec(this.getCell('duration'));
    if (!weight || !reps || !distance || durationSec === null) return 'unreadableNumber';
    const distanceUnitText = distance.unitText || this.getCell('distanceUnit');
    const distanceUnit = parseDistanceUnit(distanceUnitText);
    if (distance.value > 0 && distanceUnitText && !distanceUnit) return 'unreadableNumber';
    const quantities = [weight.quantity, reps, distance];
    this.hasDecimalComma = quantities.some(
      ({ decimalMark, isAmbiguous }) => decimalMark === ',' && !isAmbiguous,
    );
    return {
      weight: weight.quantity.value,
      weightUnit: weight.unit,
      // Only completed reps count.
      repCount: Math.trunc(reps.value),
      durationSec: Math.round(durationSec),
      distance: distance.value,
      distanceUnit: distanceUnit ?? this.columns.distanceUnit,
      rpe: this.readRpe(),
      ambiguousMark: quantities.find(({ isAmbiguous }) => isAmbiguous)?.decimalMark ?? null,
    };
  }

  /** Of two weight columns it takes the one with a round value, which the lifter entered. */
  private readWeight(): { quantity: Quantity; unit: WeightUnit | null } | null {
    const weights = [];
    for (const { index, unit: headerUnit } of this.columns.weightColumns) {
      const quantity = parseQuantity(this.cells[index] ?? '');
      if (!quantity) return null;
      const unitText = quantity.unitText || this.getCell('weightUnit');
      const unit = unitText === '' ? headerUnit : parseWeightUnit(unitText);
      if (quantity.value !== 0 && unitText !== '' && !unit) return null;
      weights.push({ quantity, unit });
    }
    const loads = weights.filter(({ quantity }) => quantity.value !== 0);
    return loads.find(({ quantity }) => quantity.value % 0.25 === 0) ?? loads[0] ?? weights[0]!;
  }

  /** An RPE is optional, so one that is not from 1 to 10 is left out and the set is kept. */
  private readRpe(): number | null {
    const rirText = this.getCell('rir');
    const rir = rirText === '' ? undefined : parseQuantity(rirText)?.value;
    const rpe = parseQuantity(this.getCell('rpe'))?.value || MAX_RPE - (rir ?? MAX_RPE);
    return rpe >= 1 && rpe <= MAX_RPE ? Math.round(rpe * 2) / 2 : null;
  }
}
