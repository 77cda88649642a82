import type { Framing } from '@/analysis/framing';
import { createFramingFilter } from './framingFilter';

const FRAME_INTERVAL_MS = 100;
const IN_FRAME: Framing = { state: 'inFrame' };
const NO_PERSON: Framing = { state: 'noPerson' };
const FEET_CUT_OFF: Framing = { state: 'cutOff', advice: 'Step back', detail: 'Feet' };

const repeatFramings = (count: number, ...framings: Framing[]) =>
  Array.from({ length: count }, () => framings).flat();

function filterFramings(framings: Framing[], filter = createFramingFilter(), startMs = 0) {
  return framings.map((framing, index) => filter(framing, startMs + index * FRAME_INTERVAL_MS));
}

describe('createFramingFilter', () => {
  it('returns null until a framing has lasted 500 ms', () => {
    expect(filterFramings(repeatFramings(6, IN_FRAME)).slice(-2)).toEqual([null, IN_FRAME]);
  });

  it('ignores a dropout shorter than 500 ms', () => {
    const results = filterFramings([
      ...repeatFramings(6, IN_FRAME),
      ...repeatFramings(4, NO_PERSON),
      IN_FRAME,
    ]);
    expect(results.slice(5)).toEqual(repeatFramings(6, IN_FRAME));
  });

  it('leaves inFrame when two other framings alternate', () => {
    const alternatingFramings = repeatFramings(2, FEET_CUT_OFF, FEET_CUT_OFF, NO_PERSON);
    expect(filterFramings([...repeatFramings(6, IN_FRAME), ...alternatingFramings]).at(-1)).toEqual(
      FEET_CUT_OFF,
    );
  });

  it('updates after timeMs restarts from 0', () => {
    const filter = createFramingFilter();
    filterFramings(repeatFramings(3, NO_PERSON), filter, 60_000);
    expect(filterFramings(repeatFramings(6, IN_FRAME), filter).at(-1)).toEqual(IN_FRAME);
  });
});
