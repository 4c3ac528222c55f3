import { fail, succeed } from '@core/result';
import type { WriteResult } from '@domain/storage/database';

export type Write = () => Promise<void>;

export interface WriteQueue {
  /** Appends `writes`, then runs all pending writes in order up to the first failure, which stays pending. */
  enqueue: (writes: readonly Write[]) => Promise<WriteResult>;
  discardPending: () => void;
}

export function createWriteQueue(onResult: (result: WriteResult) => void): WriteQueue {
  const pendingWrites = new Set<Write>();
  let lastRun: Promise<unknown> = Promise.resolve();

  async function runPendingWrites(): Promise<WriteResult> {
    try {
      for (const write of pendingWrites) {
        await write();
        pendingWrites.delete(write);
      }
      return succeed(undefined);
    } catch {
      return fail('writeFailed');
    }
  }

  return {
    enqueue: async (writes) => {
      writes.forEach((write) => pendingWrites.add(write));
      const run = lastRun.then(runPendingWrites);
      // `onResult` stays outside the chain, so that an exception in it cannot block later writes.
      lastRun = run;
      const result = await run;
      onResult(result);
      return result;
    },
    discardPending: () => pendingWrites.clear(),
  };
}
