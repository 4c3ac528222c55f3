import { splitIntoBatches, yieldToEventLoop } from '../batches';

it('puts the remainder in the last batch', () => {
  expect(splitIntoBatches([1, 2, 3, 4, 5], 2)).toEqual([[1, 2], [3, 4], [5]]);
});

it('returns no batch for no items', () => {
  expect(splitIntoBatches([], 2)).toEqual([]);
});

it('lets a pending timer run before it resolves', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await yieldToEventLoop();

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
