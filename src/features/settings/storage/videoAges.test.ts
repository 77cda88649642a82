import { selectOlderVideos, VIDEO_AGES } from './videoAges';

const videos = ['2026-01-12', '2026-12-12', '2026-12-13', '2027-01-13'].map((localDate) => ({
  set: { localDate },
  byteCount: 1,
}));

test.each([
  ['1 week', ['2026-01-12', '2026-12-12', '2026-12-13']],
  ['1 month', ['2026-01-12', '2026-12-12']],
  ['1 year', ['2026-01-12']],
  ['Any age', ['2026-01-12', '2026-12-12', '2026-12-13', '2027-01-13']],
])('selectOlderVideos selects the videos strictly older than %s', (label, expectedDates) => {
  const age = VIDEO_AGES.find((candidate) => candidate.label === label);
  const selected = selectOlderVideos(videos, age, '2027-01-13');
  expect(selected.map(({ set }) => set.localDate)).toEqual(expectedDates);
});
