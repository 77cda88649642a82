import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { createDatabase } from '@/database/createDatabase';
import { getExerciseRecords } from '@/useCases/progress/exerciseHistory';
import { createLift } from '../fixtures/loggedSets';
import { createTestServices } from '../support/createTestServices';
import { logWorkout } from '../support/workoutFixtures';

// The preview's adapter runs a batch's inserts before its deletions, which SQLite does not.
test('a record is replaced on LokiJS', async () => {
  const database = createDatabase(
    (options) =>
      new LokiJSAdapter({
        ...options,
        useWebWorker: false,
        useIncrementalIndexedDB: false,
        extraLokiOptions: { autosave: false },
      }),
    console.error,
  );
  const services = { ...createTestServices(), database };
  for (const weightKg of [100, 105]) {
    await logWorkout(services, { 'back-squat': [createLift(weightKg, 5)] });
  }
  const { bests } = await getExerciseRecords(services, { exerciseId: 'back-squat' });
  expect(bests.weight).toMatchObject(createLift(105, 5));
});
