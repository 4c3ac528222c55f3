import { splitIntoBatches, yieldToEventLoop } from '@core/batches';

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a listener for one step of an operation, which covers its progress from `start` to `end`. */
export function scaleProgress(onProgress: ProgressListener, start: number, end: number): ProgressListener {
  return (fraction) => onProgress(start + (end - start) * fraction);
}

/** Maps `items` batch by batch. After each batch it reports progress and yields to the event loop. */
export async function mapBatches<Item, Output>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[], startIndex: number) => Output,
  onProgress: ProgressListener,
): Promise<Output[]> {
  const batches = splitIntoBatches(items, batchSize);
  const outputs: Output[] = [];
  for (const batch of batches) {
    outputs.push(mapBatch(batch, outputs.length * batchSize));
    onProgress(outputs.length / batches.length);
    await yieldToEventLoop();
  }
  return outputs;
}
