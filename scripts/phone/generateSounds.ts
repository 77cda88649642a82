import { execFileSync } from 'node:child_process';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 16_000;

interface Sound {
  /** Frequencies of the notes, in order. A phone's speaker is loudest from about 700 to 2000 Hz. */
  frequenciesHz: number[];
  noteDurationSec: number;
}

const SOUNDS: Record<string, Sound> = {
  in_frame: { frequenciesHz: [784, 1175], noteDurationSec: 0.16 },
  countdown_tick: { frequenciesHz: [880], noteDurationSec: 0.12 },
  start: { frequenciesHz: [1760], noteDurationSec: 0.45 },
  stop: { frequenciesHz: [1175, 988, 784], noteDurationSec: 0.16 },
  // Holds audio focus during speech, so it outlasts the longest cue.
  silence: { frequenciesHz: [0], noteDurationSec: 3 },
};

/** The 5 ms attack and the decay to zero keep the note from clicking. */
function formatNoteSource(frequencyHz: number, durationSec: number): string {
  const envelope = `min(t/0.005,1)*sqrt(1-t/${durationSec})`;
  return `aevalsrc='0.9*${envelope}*sin(2*PI*${frequencyHz}*t)':s=${SAMPLE_RATE_HZ}:d=${durationSec}`;
}

for (const [name, { frequenciesHz, noteDurationSec }] of Object.entries(SOUNDS)) {
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y'],
    ...frequenciesHz.flatMap((frequencyHz) => [
      ...['-f', 'lavfi', '-i', formatNoteSource(frequencyHz, noteDurationSec)],
    ]),
    ...['-filter_complex', `concat=n=${frequenciesHz.length}:v=0:a=1`, '-bitexact'],
    `${OUTPUT_DIRECTORY}/${name}.wav`,
  ]);
}
