import { FakeClock } from '@/dev/fakes/FakeClock';
import { FakeLogStorage } from '@/test/fakes/FakeLogStorage';
import { createLogger } from './createLogger';

let storage;
beforeEach(() => {
  storage = new FakeLogStorage();
});

const launchLogger = () => createLogger({ storage, clock: new FakeClock(0), environment: 'test' });
const listOperations = (logger) => logger.listEntries().map(({ operation }) => operation);

function logAndGetDetails(error) {
  const logger = launchLogger();
  logger.logError('saveSet', error);
  return logger.listEntries()[0].details;
}

test('entries persist across launches', () => {
  launchLogger().logError('saveSet', new Error());
  expect(listOperations(launchLogger())).toEqual(['saveSet']);
});

test('only the latest 100 entries are stored', () => {
  const logger = launchLogger();
  const operations = Array.from({ length: 101 }, (_, index) => `operation${index}`);
  operations.forEach((operation) => logger.logError(operation, null));
  expect(listOperations(launchLogger())).toEqual(operations.slice(1));
});

test('a repeated error increments occurrenceCount', () => {
  const logger = launchLogger();
  const error = new Error();
  logger.logError('saveSet', error);
  logger.logError('saveSet', error);
  expect(logger.listEntries()).toMatchObject([{ occurrenceCount: 2 }]);
});

test('an entry whose write failed is stored by the next write', () => {
  const logger = launchLogger();
  storage.canWrite = false;
  logger.logError('saveSet', null);
  storage.canWrite = true;
  logger.logError('deleteSet', null);
  expect(listOperations(launchLogger())).toEqual(['saveSet', 'deleteSet']);
});

test('a truncated log reads as empty', () => {
  storage.text = '[{"timeMs":';
  expect(launchLogger().listEntries()).toEqual([]);
});

test('clearEntries empties the stored log', () => {
  const logger = launchLogger();
  logger.logError('saveSet', null);
  logger.clearEntries();
  expect(launchLogger().listEntries()).toEqual([]);
});

test('details contains the type, code, category and stack frames without directories', () => {
  const error = Object.assign(new TypeError('database or disk is full'), {
    code: 'ERR_WRITE',
    stack:
      'TypeError: database or disk is full\n    at commit (address at /var/app/main.jsbundle:1:52)',
  });
  expect(logAndGetDetails(error)).toBe(
    'TypeError code=ERR_WRITE category=storageFull\n    at commit (address at main.jsbundle:1:52)',
  );
});

test.each([
  ['SQL arguments', new Error("insert into sets (note) values ('sore knee') failed")],
  ['a rejected value', new Error('weight must be a number (was sore knee)')],
  ['a file name', new Error('Cannot open file:///cache/sore knee.mov')],
  ['a message line in the format of a frame', new Error('Invalid:\n  at gym, sore knee 18:30:00')],
  ['a cause', new Error('Failed', { cause: new Error('sore knee') })],
  ['a thrown string', 'sore knee'],
  ['the properties of a thrown object', { name: 'sore knee', code: 'sore knee', note: 'knee' }],
])('details omits %s', (_, error) => {
  expect(logAndGetDetails(error)).not.toContain('knee');
});
