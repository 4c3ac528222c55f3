import { splitIntoBatches } from '@core/batches';
import type { CollectionName, LoadedCollection, WriteResult } from '@domain/storage/database';

import { getKeyPrefix, getVersionKey, parseChunk, serializeChunk, type StoredRecord } from './chunk-format';
import type { KeyValueStore } from './key-value-store';
import type { Write, WriteQueue } from './write-queue';

const MAX_CHUNK_RECORD_COUNT = 100;
/** In UTF-16 code units, each at most 3 bytes of UTF-8. Android cannot read back a value above about 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;
const CONCURRENT_READ_COUNT = 10;

interface Chunk {
  key: string;
  records: StoredRecord[];
}

/**
 * Stores records in numbered chunks, so that a change rewrites one chunk. A chunk that cannot be read is never
 * written: it is not in `chunkByRecordId`, and new chunks take numbers above every existing key.
 */
export class ChunkedCollection {
  private readonly chunkByRecordId = new Map<string, Chunk>();
  private readonly storedChunkNumbers: number[];
  private nextChunkNumber: number;
  /** Receives new records until it is full. */
  private lastChunk: Chunk | null = null;

  constructor(
    private readonly name: CollectionName,
    storedKeys: readonly string[],
    private readonly store: KeyValueStore,
    private readonly queue: WriteQueue,
  ) {
    const prefix = getKeyPrefix(name);
    this.storedChunkNumbers = storedKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => Number(key.slice(prefix.length)))
      .filter(Number.isInteger)
      .sort((first, second) => first - second);
    this.nextChunkNumber = (this.storedChunkNumbers.at(-1) ?? 0) + 1;
  }

  async load(): Promise<LoadedCollection<StoredRecord>> {
    const chunks: (Chunk | null)[] = [];
    for (const chunkNumbers of splitIntoBatches(this.storedChunkNumbers, CONCURRENT_READ_COUNT)) {
      chunks.push(...(await Promise.all(chunkNumbers.map((chunkNumber) => this.readChunk(chunkNumber)))));
    }

    const readableChunks = chunks.filter((chunk) => chunk !== null);
    const deduplicatedChunks = readableChunks.flatMap((chunk) => this.indexChunk(chunk));
    this.lastChunk = readableChunks.at(-1) ?? null;
    if (deduplicatedChunks.length > 0) void this.writeChunks(new Set(deduplicatedChunks));
    return {
      records: readableChunks.flatMap(({ records }) => records),
      hasUnreadableData: readableChunks.length < chunks.length,
    };
  }

  hasRecord(id: string): boolean {
    return this.chunkByRecordId.has(id);
  }

  save(records: readonly StoredRecord[]): Promise<WriteResult> {
    return this.writeChunks(new Set(records.map((record) => this.putRecord(record))));
  }

  remove(ids: readonly string[]): Promise<WriteResult> {
    const changedChunks = new Set<Chunk>();
    for (const id of ids) {
      const chunk = this.chunkByRecordId.get(id);
      if (!chunk) continue;
      chunk.records = chunk.records.filter((record) => record.id !== id);
      this.chunkByRecordId.delete(id);
      changedChunks.add(chunk);
    }
    return this.writeChunks(changedChunks);
  }

  /** Removes every chunk, including the unreadable ones. */
  erase(): Promise<WriteResult> {
    this.chunkByRecordId.clear();
    this.lastChunk = null;
    return this.queue.enqueue([
      async () => {
        const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(this.name)));
        for (const key of keys) await this.store.removeItem(key);
      },
    ]);
  }

  private getKey(chunkNumber: number): string {
    return `${getKeyPrefix(this.name)}${chunkNumber}`;
  }

  private async readChunk(chunkNumber: number): Promise<Chunk | null> {
    const key = this.getKey(chunkNumber);
    try {
      const text = await this.store.getItem(key);
      return text === null ? null : { key, records: parseChunk(text, this.name) };
    } catch {
      return null;
    }
  }

  /**
   * Indexes the records of `chunk` and returns the chunks that lost a duplicate. An interrupted split, or a chunk
   * that was unreadable at an earlier launch, leaves a record in two chunks; the later edit is kept.
   */
  private indexChunk(chunk: Chunk): Chunk[] {
    const changedChunks: Chunk[] = [];
    for (const record of chunk.records) {
      const otherChunk = this.chunkByRecordId.get(record.id);
      const duplicate = otherChunk?.records.find(({ id }) => id === record.id);
      if (!otherChunk || !duplicate) {
        this.chunkByRecordId.set(record.id, chunk);
        continue;
      }
      const isOutdated = getVersionKey(record) < getVersionKey(duplicate);
      const [outdatedChunk, outdatedRecord] = isOutdated ? [chunk, record] : [otherChunk, duplicate];
      outdatedChunk.records = outdatedChunk.records.filter((candidate) => candidate !== outdatedRecord);
      this.chunkByRecordId.set(record.id, isOutdated ? otherChunk : chunk);
      changedChunks.push(outdatedChunk);
    }
    return changedChunks;
  }

  private createChunk(records: StoredRecord[]): Chunk {
    const chunk = { key: this.getKey(this.nextChunkNumber++), records };
    records.forEach(({ id }) => this.chunkByRecordId.set(id, chunk));
    this.lastChunk = chunk;
    return chunk;
  }

  private putRecord(record: StoredRecord): Chunk {
    const existingChunk = this.chunkByRecordId.get(record.id);
    if (existingChunk) {
      existingChunk.records[existingChunk.records.findIndex(({ id }) => id === record.id)] = record;
      return existingChunk;
    }
    if (!this.lastChunk || this.lastChunk.records.length >= MAX_CHUNK_RECORD_COUNT) return this.createChunk([record]);

    this.lastChunk.records.push(record);
    this.chunkByRecordId.set(record.id, this.lastChunk);
    return this.lastChunk;
  }

  private writeChunks(chunks: ReadonlySet<Chunk>): Promise<WriteResult> {
    return this.queue.enqueue([...chunks].flatMap((chunk) => this.createWrites(chunk)));
  }

  private createWrites(chunk: Chunk): Write[] {
    if (chunk.records.length === 0) return [() => this.store.removeItem(chunk.key)];

    const text = serializeChunk(chunk.records);
    if (text.length <= MAX_CHUNK_LENGTH || chunk.records.length === 1)
      return [() => this.store.setItem(chunk.key, text)];

    // The moved half is written first, so an interruption duplicates records and loses none.
    const newChunk = this.createChunk(chunk.records.splice(Math.ceil(chunk.records.length / 2)));
    return [...this.createWrites(newChunk), ...this.createWrites(chunk)];
  }
}
