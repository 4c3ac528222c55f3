import type { LogWriter } from './file-formats';

/** Exceeds the length of the separator that a writer puts between two batches. */
const SEPARATOR_ALLOWANCE_BYTES = 8;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Groups `batches` so that `writer` joins each group into a file of at most `maxFileBytes`. Returns one or more. */
export function splitBackup(writer: LogWriter, batches: readonly string[], maxFileBytes: number): string[][] {
  const capacityBytes = maxFileBytes - countUtf8Bytes(writer.joinBatches([]));
  let group: string[] = [];
  let groupBytes = 0;
  const groups = [group];
  for (const batch of batches) {
    const batchBytes = countUtf8Bytes(batch) + SEPARATOR_ALLOWANCE_BYTES;
    if (group.length > 0 && groupBytes + batchBytes > capacityBytes) {
      group = [];
      groupBytes = 0;
      groups.push(group);
    }
    group.push(batch);
    groupBytes += batchBytes;
  }
  return groups;
}
