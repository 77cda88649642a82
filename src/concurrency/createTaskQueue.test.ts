import { createTaskQueue } from './createTaskQueue';

test('a task starts after the previous task has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];
  void enqueueTask(async () => {
    await new Promise(setImmediate);
    events.push('first');
  });
  await enqueueTask(async () => events.push('second'));
  expect(events).toEqual(['first', 'second']);
});

test('a rejection reaches only the caller of its task', async () => {
  const enqueueTask = createTaskQueue();
  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('The task failed.'))),
    enqueueTask(async () => undefined),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
