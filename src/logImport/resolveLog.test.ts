import * as fc from 'fast-check';

import { createHevyCsv, createStrongCsv } from '@/test/fixtures/logExports';
import { MAX_LOG_FILE_BYTES } from './limits';
import { LogParser } from './parsing/LogParser';
import { readLogFile } from './readLogFile';
import { listSets, resolveLog } from './resolveLog';

function readText(text, answers = {}, chunkLength = Infinity) {
  const parser = new LogParser();
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    parser.write(text.slice(offset, offset + chunkLength));
  }
  return resolveLog(parser.end(), answers);
}

const readSets = (text, answers = {}) => listSets(readText(text, answers).workouts);
const readProblem = (text) => {
  try {
    return readText(text);
  } catch (error) {
    return error.problem;
  }
};

describe('each header gives its source, unit and set', () => {
  test.each([
    [
      'strong',
      null,
      'Date,Workout Name,Exercise Name,Set Order,Weight,Reps',
      '2027-01-04 18:00:00,A,Squat,1,60.0,5.0',
    ],
    [
      'strong',
      'kg',
      '"Workout #";"Date";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps"',
      '"1";"2027-01-04 18:00:00";"90";"Squat";"1";"60";"5"',
    ],
    [
      'strong',
      'lb',
      'Date;Exercise Name;Set Order;Weight;Weight Unit;Reps',
      '2027-01-04 18:00:00;Squat;1;60;lbs;5',
    ],
    [
      'strong',
      'lb',
      'Date,Workout Name,Exercise Name,Set Order,lbs,Reps,mi.,Seconds',
      '2027-01-04 18:00:00,A,Squat,0,60,5,0,0',
    ],
    [
      'strong',
      null,
      "Date,Nom de l'exercice,Ordre de la série,Poids,Réps",
      '2027-01-04 18:00:00,Squat,1,60,5',
    ],
    [
      'strong',
      'kg',
      'Datum;Name der Übung;Reihenfolge festlegen;Gewicht (kg);Wiederh.',
      '2027-01-04 18:00:00;Squat;1;60,0;5',
    ],
    [
      'hevy',
      'lb',
      'reps,weight_lbs,exercise_title,start_time,title',
      '5,60,Squat,"Jan 4, 2027, 6:00 PM",A',
    ],
    ['fitnotes', 'kg', 'Date,Exercise,Category,Weight (kgs),Reps', '2027-01-04,Squat,Legs,60,5'],
    [
      'fitnotes',
      'lb',
      'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps',
      '2027-01-04,Squat,Legs,27.22,60.0,5',
    ],
    [
      'fitnotes',
      null,
      'Name,StartTime,EndTime,BodyWeight,Exercise,Reps,Weight',
      'A,2027-01-04T12:00:00Z,,"75,0",Squat,5,"60,0"',
    ],
    [
      'formline',
      'kg',
      'Date,Session,Exercise,Set,Weight,Unit,Reps,Status,Camera angle,Flagged rows',
      '2027-01-04,1,Squat,1,60,kg,5,Logged,,',
    ],
  ])('%s, %s: %s', (source, unit, header, line) => {
    expect(readText(`${header}\n${line}`)).toMatchObject({
      source,
      unit,
      workouts: [{ localDate: '2027-01-04', entries: [{ sets: [{ weight: 60, repCount: 5 }] }] }],
      skippedLines: [],
    });
  });
});

describe('a re-saved file gives the same workouts', () => {
  const text = createStrongCsv(
    { Weight: 62.5, Date: '2027-01-14 18:00:00' },
    { Notes: 'Low, slow' },
  );
  const describeLog = (csv) =>
    JSON.stringify(readText(csv).workouts, (key, value) => (key === 'lineNumber' ? 0 : value));

  test.each(
    Object.entries({
      semicolons: text.replace(/,(?! )/g, ';'),
      tabs: text.replace(/,(?! )/g, '\t'),
      'a space after each comma': text.replace(/,(?! )/g, ', '),
      'decimal commas': text.replace(/,(?! )/g, ';').replace('62.5', '62,5'),
      'mixed line ends': text.replace('\n', '\r\n').replace(/\n(?=2027-01-04)/, '\r'),
      'empty lines': text.replaceAll('\n', '\n\n ,,,\n'),
      'a title': `sep=,\nMy log, exported\n\n${text}`,
      'an upper-case header': text.replace(/^.*/, (header) => header.toUpperCase()),
      'month-first dates': text.replace(/2027-01-(\d\d) 18:00:00/g, '1/$1/2027 6:00 PM'),
      'dotted dates': text.replace(/2027-01-(\d\d) 18:00:00/g, '$1.01.27 18:00'),
      'French months': text.replace(/2027-01-(\d\d) /g, '$1 janv. 2027 '),
      'serial dates': text.replace('2027-01-04 18:00:00', '46391.75'),
      'full-width digits': text.replace('62.5', '６２.５'),
    }),
  )('with %s', (_name, resavedText) => {
    expect(describeLog(resavedText)).toBe(describeLog(text));
  });
});

test('the result does not depend on where chunks end', () => {
  const lines = Array.from({ length: 1500 }, (_, index) => ({
    Reps: index % 9,
    Notes: 'a\n"b", c',
  }));
  const text = createStrongCsv(...lines).replaceAll('\n', '\r\n');
  const expectedLog = JSON.stringify(readText(text));
  fc.assert(
    fc.property(fc.integer({ min: 7, max: 9000 }), (chunkLength) => {
      expect(JSON.stringify(readText(text, {}, chunkLength))).toBe(expectedLog);
    }),
    { seed: 1, numRuns: 8 },
  );
});

test.each([
  ['noRepsTimeOrDistance', { Reps: 0 }],
  ['noExerciseName', { 'Exercise Name': ' ' }],
  ['unreadableDate', { Date: '2027-02-30 18:00:00' }],
  ['unreadableNumber', { Weight: '#VALUE!' }],
  ['unreadableNumber', { Weight: '9 stone' }],
  ['ambiguousNumber', { Weight: '1,025' }],
  ['wrongColumnCount', { extra: 'x' }],
  ['repsOutOfRange', { Reps: 877777 }],
  ['repsOutOfRange', { Reps: -5 }],
  ['weightOutOfRange', { Weight: 1001 }],
  ['timeOutOfRange', { Seconds: 90_000 }],
  ['distanceOutOfRange', { Distance: 5000 }],
])('a line is skipped as %s for %j, with its number in the file', (reason, line) => {
  const log = readText(createStrongCsv({ Notes: 'two\nlines' }, line), { weightUnit: 'kg' });
  expect(log.skippedLines).toMatchObject([{ lineNumber: 4, reason }]);
  expect(listSets(log.workouts)).toHaveLength(1);
});

test.each(['1,025.5', '1.025,5', '1 025,5', '1\u00a0025.5'])(
  'a weight of %s is 1025.5',
  (Weight) => {
    expect(readSets(createStrongCsv({ Weight }))[0].weight).toBe(1025.5);
  },
);

test.each(['1,800', '1.800', '1 800', '30:00'])('a time of %s is 1800 seconds', (Seconds) => {
  expect(readSets(createStrongCsv({ Seconds }))[0].durationSec).toBe(1800);
});

test('a serial date takes the time of its own column', () => {
  const text =
    'Date,Session,Exercise,Set,Weight,Unit,Reps,Start time\n46391,1,Squat,1,60,kg,5,18:00:00';
  expect(readText(text).workouts[0].startedAtMs).toBe(new Date(2027, 0, 4, 18).getTime());
});

test('1,025 is a decimal in a file that has other decimal commas', () => {
  expect(readSets(createStrongCsv({ Weight: '1,025' }, { Weight: '2,5' }))[0].weight).toBe(1.025);
});

test.each([
  ['601h 3m', null],
  ['2h 23m', 8_580_000],
  ['35min', 2_100_000],
  ['55s', 55_000],
])('a workout of %s has durationMs %s', (Duration, durationMs) => {
  expect(readText(createStrongCsv({ Duration })).workouts[0].durationMs).toBe(durationMs);
});

test.each(['Rest Timer', 'Ruhezeit', 'Minuteur de repos'])(
  'a %s line gives the rest and no set',
  (word) => {
    const log = readText(
      createStrongCsv({}, { 'Set Order': word, Weight: 0, Reps: 0, Seconds: 150 }),
    );
    expect(log).toMatchObject({
      workouts: [{ entries: [{ restDurationSec: 150, sets: [{}] }] }],
      skippedLines: [],
    });
  },
);

test('Set Order gives the type, and a translated letter takes it from its position', () => {
  const lines = ['É', 'WARM_UP', '1', 'D', 'FAILURE', 'É'].map((order) => ({ 'Set Order': order }));
  expect(readSets(createStrongCsv(...lines)).map(({ type }) => type)).toEqual([
    'warmUp',
    'warmUp',
    'working',
    'drop',
    'failure',
    'failure',
  ]);
});

test('Hevy’s superset 0, notes, set type and RPE are kept', () => {
  const text = createHevyCsv({
    superset_id: 0,
    exercise_notes: 'Seat 2 \\nSlow',
    description: 'Tired',
    set_type: 'dropset',
    rpe: 9.5,
  });
  expect(readText(text).workouts).toMatchObject([
    {
      note: 'Tired',
      entries: [{ supersetId: '0', note: 'Seat 2\nSlow', sets: [{ type: 'drop', rpe: 9.5 }] }],
    },
  ]);
});

describe('FitNotes', () => {
  const header = 'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time';

  test('unquoted commas stay in the name', () => {
    const [set] = readSets(`${header}\n2027-01-04,Press (Seated, Wide),Chest,8.0,kgs,5,,,`);
    expect(set).toMatchObject({
      exercise: { name: 'Press (Seated, Wide)' },
      weight: 8,
      repCount: 5,
    });
  });

  test('a run keeps its distance, unit and time', () => {
    const [set] = readSets(`${header}\n2027-01-04,Run,Cardio,,,,2.29,mi,0:45:00`);
    expect(set).toMatchObject({ distance: 2.29, distanceUnit: 'mi', durationSec: 2700 });
  });

  test('a negative weight is assistance', () => {
    const [set] = readSets(`${header}\n2027-01-04,Pull Up,Back,-20,kgs,5,,,`);
    expect(set).toMatchObject({ exercise: { name: 'Pull Up (Assisted)' }, weight: 20 });
  });

  test('a set that was not started is skipped', () => {
    const text =
      'StartTime,Exercise,Reps,Weight,Status\n2027-01-04T12:00:00Z,Squat,5,60,NotStarted';
    expect(readText(text).skippedLines).toMatchObject([{ reason: 'notStarted' }]);
  });
});

describe('questions', () => {
  test('the unit question quotes the top set of the most logged exercise', () => {
    const text = createStrongCsv(
      {},
      { Weight: 120 },
      { Weight: 99_999 },
      { 'Exercise Name': 'Leg Press', Weight: 300 },
    );
    expect(readText(text).questions.weightUnit).toMatchObject({ weight: 120 });
  });

  test('a file with a unit asks nothing and ignores an answer', () => {
    const log = readText(createHevyCsv({}), { weightUnit: 'lb' });
    expect([log.unit, Object.values(log.questions)]).toEqual(['kg', [null, null, null]]);
  });

  test('a distance without a unit is asked about', () => {
    expect(readText(createStrongCsv({ Distance: 3 })).questions.distanceUnit).toMatchObject({
      distance: 3,
    });
  });

  test.each([
    ['dayFirst', '2026-02-01'],
    ['monthFirst', '2026-01-02'],
  ])('01/02/2026 is asked about, and the answer %s gives %s', (dateOrder, localDate) => {
    expect(readText(createStrongCsv({ Date: '01/02/2026 18:00' }), { dateOrder })).toMatchObject({
      questions: { dateOrder: { dayFirstDate: '2026-02-01', monthFirstDate: '2026-01-02' } },
      workouts: [{ localDate }],
    });
  });
});

describe('a file is refused', () => {
  test.each([
    [{ cause: 'emptyFile' }, ' \n'],
    [{ cause: 'unknownFormat' }, 'Name,Amount\nRent,900'],
    [
      { cause: 'missingColumn', columnName: 'weight' },
      createStrongCsv({}).replace('Weight', 'Weight (stone)'),
    ],
    [
      { cause: 'unclosedQuote', lineNumber: 3 },
      createStrongCsv({}, { Notes: 'X' }, {}).replace('X', '"X'),
    ],
    [
      { cause: 'unclosedQuote', lineNumber: 2 },
      createStrongCsv({ Notes: 'X' }, { Notes: 'a, b' }, {}).replace('X', '"X'),
    ],
    [{ cause: 'mixedDateOrder' }, createStrongCsv({ Date: '13/01/2026' }, { Date: '01/14/2026' })],
  ])('with %j', (problem, text) => {
    expect(readProblem(text)).toMatchObject(problem);
  });

  test('over the size limit, before any of it is read', async () => {
    const readChunk = jest.fn();
    await expect(readLogFile(MAX_LOG_FILE_BYTES + 1, readChunk)).rejects.toMatchObject({
      problem: { cause: 'tooLarge' },
    });
    expect(readChunk).not.toHaveBeenCalled();
  });

  test('when it is not UTF-8', async () => {
    const bytes = Buffer.from(createStrongCsv({ Notes: 'Übung' }), 'latin1');
    await expect(readLogFile(bytes.length, async () => bytes)).rejects.toMatchObject({
      problem: { cause: 'notUtf8' },
    });
  });
});
