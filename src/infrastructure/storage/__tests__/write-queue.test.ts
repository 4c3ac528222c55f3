import { fail, succeed } from '@core/result';

import { createWriteQueue } from '../write-queue';

function createTestQueue() {
  const completedWrites = [];
  const onResult = jest.fn();
  const createWrite = (name) => jest.fn(async () => void completedWrites.push(name));
  const createWriteThatFailsOnce = (name) => createWrite(name).mockRejectedValueOnce(new Error('Disk is full'));
  return { queue: createWriteQueue(onResult), completedWrites, onResult, createWrite, createWriteThatFailsOnce };
}

it('starts a write only after the one before it has finished', async () => {
  const { queue, completedWrites, createWrite } = createTestQueue();
  const slowWrite = () => new Promise((resolve) => setTimeout(resolve, 0)).then(createWrite('slow'));

  await Promise.all([queue.enqueue([slowWrite]), queue.enqueue([createWrite('fast')])]);

  expect(completedWrites).toEqual(['slow', 'fast']);
});

it('stops at the first failure', async () => {
  const { queue, completedWrites, createWrite, createWriteThatFailsOnce } = createTestQueue();

  const result = await queue.enqueue([createWrite('a'), createWriteThatFailsOnce('b'), createWrite('c')]);

  expect(result).toEqual(fail('writeFailed'));
  expect(completedWrites).toEqual(['a']);
});

it('retries from the failed write, ahead of later ones', async () => {
  const { queue, completedWrites, createWrite, createWriteThatFailsOnce } = createTestQueue();
  await queue.enqueue([createWrite('a'), createWriteThatFailsOnce('b')]);

  await queue.enqueue([createWrite('c')]);

  expect(completedWrites).toEqual(['a', 'b', 'c']);
});

it('reports a failure and then the recovery', async () => {
  const { queue, onResult, createWriteThatFailsOnce } = createTestQueue();

  await queue.enqueue([createWriteThatFailsOnce('a')]);
  await queue.enqueue([]);

  expect(onResult.mock.calls).toEqual([[fail('writeFailed')], [succeed(undefined)]]);
});

it('does not retry a discarded write', async () => {
  const { queue, completedWrites, createWrite, createWriteThatFailsOnce } = createTestQueue();
  await queue.enqueue([createWriteThatFailsOnce('a')]);

  queue.discardPending();
  await queue.enqueue([createWrite('b')]);

  expect(completedWrites).toEqual(['b']);
});

it('keeps writing after the result listener throws', async () => {
  const { queue, completedWrites, onResult, createWrite } = createTestQueue();
  onResult.mockImplementationOnce(() => {
    throw new Error('Listener failed');
  });

  await Promise.allSettled([queue.enqueue([createWrite('a')])]);
  await Promise.allSettled([queue.enqueue([createWrite('b')])]);

  expect(completedWrites).toEqual(['a', 'b']);
});
