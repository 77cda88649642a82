import { runOnHermes } from '@/scripts/benchmark/runOnHermes';
import { runPureModules } from './fixtures/pureModules';

/** The engines' trigonometric functions differ in the last digits. */
const roundNumbers = (value) =>
  JSON.parse(
    JSON.stringify(value, (_, item) => (typeof item === 'number' ? Number(item.toFixed(4)) : item)),
  );

let hermesResults;
let nodeResults;
beforeAll(() => {
  const modulePath = require.resolve('./fixtures/pureModules');
  hermesResults = roundNumbers(runOnHermes(modulePath, 'runPureModules', []));
  nodeResults = roundNumbers(runPureModules());
});

test('Hermes gives the same report, cue and framing as Node for every exercise', () => {
  expect(hermesResults.analyses).toEqual(nodeResults.analyses);
});

test('Hermes builds figures with the same vertex counts as Node', () => {
  expect(hermesResults.vertexCounts).toEqual(nodeResults.vertexCounts);
});

test('Hermes tracks the same keypoints as Node', () => {
  expect(nodeResults.poseFrames.at(-1).joints).not.toBeNull();
  expect(hermesResults.poseFrames).toEqual(nodeResults.poseFrames);
});

test('Hermes imports an export as Node does', () => {
  expect(nodeResults.logImport.plans).toHaveLength(2);
  expect(hermesResults.logImport).toEqual(nodeResults.logImport);
});
