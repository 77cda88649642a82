import { addExercises } from '@/useCases/log/sessionExercises';
import type { TestServices } from './createTestServices';
import { logSet } from './setFixtures';

/** Logs setCount sets of 80 kg × 5 of each exercise on Monday 11 January 2027. */
export async function logLastTime(services: TestServices, exerciseIds: string[], setCount = 3) {
  for (const exerciseId of exerciseIds) {
    for (let index = 0; index < setCount; index++) {
      await logSet(services, { exerciseId, weightKg: 80, repCount: 5, date: '2027-01-11' });
    }
  }
}

/** Starts a session in which each exercise has three planned sets of 80 kg × 5. */
export async function planSession(services: TestServices, exerciseIds = ['back-squat']) {
  await logLastTime(services, exerciseIds);
  await addExercises(services, { exerciseIds });
}
