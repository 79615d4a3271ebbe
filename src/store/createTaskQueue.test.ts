import { createTaskQueue } from './createTaskQueue';

it('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  enqueueTask(async () => {
    await new Promise(setImmediate);
    events.push('first');
  });
  await enqueueTask(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

it('continues after a task rejects', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('task failed'))),
    enqueueTask(async () => {}),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
