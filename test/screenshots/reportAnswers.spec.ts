import type { Page } from '@playwright/test';

import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { getButton, getHeading } from '../e2e/support/locators';
import { openFigureSet } from '../e2e/support/report';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createOppositeKneeSquats } from '../fixtures/repEdits';
import { editKeypoints, findRepSpan, slowLifts, trimSequence } from '../fixtures/sequenceEdits';
import { expect, test } from './support/tour';

const SETUP = { profileId: 'back-squat', cameraAngle: 'side' } as const;

/** One rep for each item of leanDegs, which is its trunk lean beyond the clean rep's. */
function createSquats(leanDegs: number[]) {
  const faults = leanDegs.map((trunkLeanDeg, repIndex) => ({ repIndex, trunkLeanDeg }));
  return createSquatSequence({ ...SETUP, repCount: leanDegs.length, faults, framesPerSecond: 15 });
}

async function openSquats(page: Page, heading: string | RegExp, request) {
  await openFigureSet(page, { scenario: 'clean', weightKg: 110, ...request });
  await expect(getHeading(page, heading)).toBeVisible();
}

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('a session of answers', async ({ page, preview, capture }) => {
  await preview.open();
  await openSquats(page, 'All 5 reps matched', {
    sequence: createSquats([1, 0, 1, 2, 2]),
    weightKg: 100,
  });
  await capture('answer-clean', { isScrolled: true });
  await getButton(page, 'Close').click();

  const grindingSequence = slowLifts(
    createSquats([1, 0, 2, 12, 15]),
    SETUP,
    [1.04, 1, 1.1, 1.35, 1.75],
  );
  await openSquats(page, 'Chest dropped on reps 4 and 5', {
    sequence: grindingSequence,
    video: 'damaged',
  });
  await capture('answer-flagged', { isScrolled: true });
  await capture('answer-speed', { subject: getHeading(page, 'Lift speed') });
  await getButton(page, /^Rep 3,/).click();
  await capture('answer-rep-selected');
  await page.getByTestId('checks-ok').click();
  await page.getByTestId('checks-notVisible').click();
  await capture('answer-checks-open', {
    isScrolled: true,
    subject: page.getByTestId('checks-notVisible'),
  });
  await getButton(page, 'Close').click();

  await openSquats(page, 'Chest dropped on rep 5', { sequence: createSquats([0, 0, 0, 1, 10]) });
  await capture('answer-cue-closer');
  await getButton(page, 'Close').click();

  await openSquats(page, /^Chest dropped/, {
    sequence: createSquats([11, 12, 11, 12, 13]),
    weightKg: 115,
  });
  await capture('answer-against-best-set');
  await capture('answer-best-set-card', { subject: page.getByTestId('best-set') });
  await getButton(page, 'Close').click();

  await openSquats(page, 'All 5 reps matched', {
    sequence: createSquats([1, 0, 1, 2, 2]),
    weightKg: 105,
  });
  await expect(page.getByText('“Chest up” worked')).toBeVisible();
  await capture('answer-cue-worked');
});

test('long, partial and unmeasured sets', async ({ page, preview, capture }) => {
  await preview.open();
  const hideRep = (sequence, repIndex) =>
    editKeypoints(
      sequence,
      /Shoulder|Ear|Knee|Toe/,
      () => ({ confidence: 0.1 }),
      findRepSpan(sequence, SETUP, repIndex),
    );
  const fiveReps = createSquats([1, 0, 1, 2, 1]);
  const reports = [
    [
      'slowed',
      'Rep 5 slowed, positions matched',
      { sequence: slowLifts(fiveReps, SETUP, [1, 1, 1.2, 1.5, 2.6]) },
    ],
    ['unmeasured', 'The 4 measured reps matched', { sequence: hideRep(fiveReps, 2) }],
    ['partial', / on rep 5$/, { sequence: hideRep(cutRepShort(fiveReps, SETUP, 4, 0.45), 2) }],
    [
      'ten-reps',
      'Chest dropped on reps 8 to 10',
      { sequence: createSquats([1, 0, 1, 2, 2, 4, 5, 12, 13, 16]), repCount: 10 },
    ],
    [
      'cut-short',
      /reps matched$/,
      {
        sequence: trimSequence(fiveReps, 0, findRepSpan(fiveReps, SETUP, 3).fromMs + 1600),
        isInterrupted: true,
        cue: { metric: 'trunk', timeMs: 8000, text: 'Chest up' },
      },
    ],
  ] as const;
  for (const [name, heading, request] of reports) {
    await openSquats(page, heading, request);
    await capture(`answer-${name}`, { isScrolled: name === 'cut-short' || name === 'ten-reps' });
    await getButton(page, 'Close').click();
  }

  const sequence = editKeypoints(fiveReps, /Knee|Ankle|Toe|Shoulder|Ear/, () => ({
    confidence: 0.4,
  }));
  await openSquats(page, 'We couldn’t see this set', {
    sequence,
    scenario: 'twoReps',
    video: 'playable',
  });
  await capture('answer-not-seen', { isScrolled: true });
});

test('another knee in each of two reps', async ({ page, preview, capture }) => {
  await preview.open();
  await openSquats(page, 'Knees caved on reps 3 and 5', {
    sequence: createOppositeKneeSquats(),
    cameraAngle: 'front',
  });
  await capture('answer-both-knees');
  await getButton(page, /^Rep 3,/).click();
  await capture('answer-other-knee');
  await capture('answer-knee-checks', { subject: page.getByTestId('checks-ok') });
});
