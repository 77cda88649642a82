import * as fc from 'fast-check';

import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { deleteSet } from '@/useCases/log/sets';
import { getProgressOverview } from '@/useCases/progress/progress';
import { purchasePro } from '@/useCases/subscription/subscription';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { filmSet } from '../support/setFixtures';

const SHORT_SET = {
  repCount: 2,
  framesPerSecond: 12,
  repDurationMs: 2000,
  leadInMs: 500,
  leadOutMs: 500,
};

/** Maps a state of the trunk metric to the filming options that produce it. */
const FILMINGS = {
  flagged: {
    sequence: createSquatSequence({ ...SHORT_SET, faults: [{ repIndex: 1, trunkLeanDeg: 20 }] }),
  },
  ok: { sequence: createSquatSequence(SHORT_SET) },
  notCompared: { sequence: createSquatSequence({ ...SHORT_SET, repCount: 1 }) },
};

async function filmSets(states) {
  const services = createTestServices();
  await purchasePro(services);
  const sets = [];
  for (const state of states)
    sets.push({ state, id: (await filmSet(services, FILMINGS[state])).id });
  return { services, sets };
}

async function getTrunkStatus(services) {
  const { openIssues, resolvedIssues } = await getProgressOverview(services);
  const hasTrunk = (issues) => issues.some(({ metric }) => metric === 'trunk');
  if (hasTrunk(resolvedIssues)) return 'resolved';
  return hasTrunk(openIssues) ? 'open' : 'none';
}

function getExpectedStatus(states) {
  if (!states.includes('flagged')) return 'none';
  const laterStates = states.slice(states.lastIndexOf('flagged'));
  return laterStates.filter((state) => state === 'ok').length >= 3 ? 'resolved' : 'open';
}

test.each([
  ['flagged ok ok', 'open'],
  ['flagged ok ok ok', 'resolved'],
  ['flagged ok notCompared ok', 'open'],
  ['flagged ok notCompared ok ok', 'resolved'],
  ['flagged ok ok ok flagged', 'open'],
])('after the sets "%s" the issue is %s', async (states, expectedStatus) => {
  const { services, sets } = await filmSets(states.split(' '));
  for (const { id } of sets) await analyzeSet(services, { setId: id });
  expect(await getTrunkStatus(services)).toBe(expectedStatus);
});

test('issues follow recording order under any order of analysis and deletion', async () => {
  const stateArbitrary = fc.constantFrom('ok', 'ok', 'ok', 'flagged', 'notCompared');
  const statesArbitrary = fc.array(stateArbitrary, { minLength: 5, maxLength: 5 });
  const actionsArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 0, 1, 2, 3, 4, 5], {
    minLength: 12,
  });
  await fc.assert(
    // The first occurrence of an index analyses that set, and the second deletes it.
    fc.asyncProperty(statesArbitrary, actionsArbitrary, async (states, setIndexes) => {
      const { services, sets } = await filmSets(['flagged', ...states]);
      const analyzedSets = new Set();
      for (const set of setIndexes.map((index) => sets[index])) {
        if (analyzedSets.delete(set)) {
          await deleteSet(services, { setId: set.id });
        } else {
          await analyzeSet(services, { setId: set.id });
          analyzedSets.add(set);
        }
        const remainingStates = sets
          .filter((other) => analyzedSets.has(other))
          .map(({ state }) => state);
        expect(await getTrunkStatus(services)).toBe(getExpectedStatus(remainingStates));
      }
    }),
    { seed: 1, numRuns: 12 },
  );
});
