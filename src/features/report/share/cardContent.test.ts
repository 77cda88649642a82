import { analyzeSequence } from '@/analysis/analyzeSequence';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { listCardStatistics, listRepStates } from './cardContent';

const SETUP = { profileId: 'bodyweight-squat', cameraAngle: 'side' } as const;
const analyzeSquats = (options) => analyzeSequence(createSquatSequence(options), SETUP);

function removeRepValues(report, repIndex) {
  const metrics = report.metrics.map((result) => ({
    ...result,
    repValues: result.repValues.map((value, index) => (index === repIndex ? null : value)),
  }));
  return { ...report, metrics };
}

test('listCardStatistics says that all reps matched in a uniform set', () => {
  expect(listCardStatistics(analyzeSquats({ repCount: 4 }))[0]).toEqual({
    value: 'All 4',
    label: 'Reps matched',
  });
});

test('listCardStatistics counts the flagged reps', () => {
  const report = analyzeSquats({ repCount: 4, faults: [{ repIndex: 2, trunkLeanDeg: 20 }] });

  expect(listCardStatistics(report)[0]).toEqual({ value: '1 of 4', label: 'Reps flagged' });
});

test('listCardStatistics claims no match when a rep was not measured', () => {
  const report = removeRepValues(analyzeSquats({ repCount: 4 }), 1);

  expect(listCardStatistics(report)[0]).toEqual({ value: '4', label: 'Reps filmed' });
});

test('listRepStates tells flagged and unmeasured reps from the others', () => {
  const report = analyzeSquats({ repCount: 4, faults: [{ repIndex: 2, trunkLeanDeg: 20 }] });

  expect(listRepStates(removeRepValues(report, 3))).toEqual(['ok', 'ok', 'flagged', 'unmeasured']);
});
