import { suggestProfile } from './suggestProfile';

test.each([
  ['Safety bar squat', 'quads', 'barbell', 'back-squat'],
  ['Spoto press', 'chest', 'barbell', 'barbell-bench-press'],
  ['Ring pull-ups', 'fullBody', 'other', 'pull-up'],
  ['Kroc row', 'back', 'dumbbell', 'single-arm-row'],
])('suggests a similar movement for %s', (name, area, equipment, expectedProfileId) => {
  expect(suggestProfile({ name, area, equipment })).toBe(expectedProfileId);
});

test.each([
  ['Sled push', 'quads'],
  ['Vertical leg press', 'quads'],
  ['Donkey calf raise', 'calves'],
])('suggests nothing for %s', (name, area) => {
  expect(suggestProfile({ name, area, equipment: 'machine' })).toBeNull();
});
