export interface FigureScript {
  label: string;
  repCount: number;
  /** The rep that has the first catalogue fault that the camera angle shows. */
  faultyRepIndex?: number;
  isAngleWrong?: boolean;
  isTooClose?: boolean;
  /** The system ends the recording after the last rep, as a phone call does. */
  isInterrupted?: boolean;
}

const SCRIPTS = {
  oneFault: { label: 'Five reps, one fault', repCount: 5, faultyRepIndex: 3 },
  clean: { label: 'Five clean reps', repCount: 5 },
  twoReps: { label: 'Two reps, one fault', repCount: 2, faultyRepIndex: 1 },
  oneRep: { label: 'One rep', repCount: 1 },
  noReps: { label: 'No reps', repCount: 0 },
  thirtyReps: { label: 'Thirty reps, one fault', repCount: 30, faultyRepIndex: 25 },
  wrongAngle: { label: 'Three reps at another angle', repCount: 3, isAngleWrong: true },
  feetOutOfFrame: { label: 'Two reps, too close', repCount: 2, isTooClose: true },
  interrupted: { label: 'Two reps, then a phone call', repCount: 2, isInterrupted: true },
} satisfies Record<string, FigureScript>;

export type FigureScenario = keyof typeof SCRIPTS;

export const FIGURE_SCRIPTS: Record<FigureScenario, FigureScript> = SCRIPTS;

export const FIGURE_SCENARIO_OPTIONS = Object.entries(SCRIPTS).map(
  ([scenario, { label }]) => [scenario as FigureScenario, label] as const,
);
