import fc from 'fast-check';

import { createInMemoryKeyValueStore, MAX_READABLE_VALUE_BYTES } from '@dev/fakes/in-memory-key-value-store';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';

import { serializeChunk } from '../chunk-format';
import { createDatabaseOpener } from '../open-database';

const FIRST_KEY = 'roastcast/logs/1';
const SECOND_KEY = 'roastcast/logs/2';

async function openLogs(store = createInMemoryKeyValueStore()) {
  const { value: database } = await createDatabaseOpener(store)(() => undefined);
  return { store, database, ...(await database.load('logs')) };
}

function openWithEntries(entries) {
  return openLogs(createInMemoryKeyValueStore(Object.entries(entries)));
}

function getChunkRecordCounts(store) {
  return [...store.entries.values()].map((text) => JSON.parse(text).records.length);
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

describe('chunks', () => {
  it('stores records with the format version', async () => {
    const { store, database } = await openLogs();

    await database.save('logs', [buildCompletedRoast()]);

    expect(JSON.parse(store.entries.get(FIRST_KEY))).toEqual({ formatVersion: 1, records: [buildCompletedRoast()] });
  });

  it('holds at most 100 records in a chunk', async () => {
    const { store, database } = await openLogs();

    await database.save('logs', buildCompletedRoasts(201));

    expect(getChunkRecordCounts(store)).toEqual([100, 100, 1]);
  });

  it('fills the last chunk after reopening', async () => {
    const { store, database } = await openWithEntries({ [FIRST_KEY]: serializeChunk(buildCompletedRoasts(2)) });

    await database.save('logs', [buildCompletedRoast()]);

    expect(getChunkRecordCounts(store)).toEqual([3]);
  });

  it('loads more than ten chunks in numeric order', async () => {
    const { store, database } = await openLogs();
    const logs = buildCompletedRoasts(1200);

    await database.save('logs', logs);

    expect((await openLogs(store)).records.map(({ id }) => id)).toEqual(logs.map(({ id }) => id));
  });

  it('rewrites one chunk for an edit', async () => {
    const { store, database } = await openLogs();
    await database.save('logs', buildCompletedRoasts(300));
    store.writeCount = 0;

    await database.save('logs', [buildCompletedRoast({ id: 'log-150', rating: 5 })]);

    expect(store.writeCount).toBe(1);
  });

  it('removes the key of an emptied chunk', async () => {
    const { store, database } = await openWithEntries({ [FIRST_KEY]: serializeChunk(buildCompletedRoasts(1)) });

    await database.remove('logs', ['log-1', 'unknown']);

    expect(store.entries.size).toBe(0);
  });

  it('splits a chunk of three-byte text until Android can read it back', async () => {
    const { store, database } = await openLogs();
    const logs = buildCompletedRoasts(100, { notes: '烘'.repeat(20_000) });

    await database.save('logs', logs);

    expect(store.storedBytes).toBeGreaterThan(2 * MAX_READABLE_VALUE_BYTES);
    expect(indexById((await openLogs(store)).records)).toEqual(indexById(logs));
  });

  it('stores a record that alone exceeds the chunk length', async () => {
    const { store, database } = await openLogs();
    const log = buildCompletedRoast({ notes: 'x'.repeat(600_000) });

    await database.save('logs', [log]);

    expect((await openLogs(store)).records).toEqual([log]);
  });

  it('matches a map after any sequence of saves, removals and reopenings', async () => {
    const stepArbitrary = fc.record({
      action: fc.constantFrom('save', 'save', 'remove', 'reopen'),
      id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      notesLength: fc.constantFrom(0, 10, 200_000, 300_000),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
      let { store, database } = await openLogs();
      const expectedLengths = new Map();
      for (const { action, id, notesLength } of steps) {
        if (action === 'save') {
          expectedLengths.set(id, notesLength);
          await database.save('logs', [buildCompletedRoast({ id, notes: 'x'.repeat(notesLength) })]);
        } else if (action === 'remove') {
          expectedLengths.delete(id);
          await database.remove('logs', [id]);
        } else {
          ({ database } = await openLogs(store));
        }
      }

      const { records } = await openLogs(store);
      expect(records.map(({ id, notes }) => [id, notes.length]).sort()).toEqual([...expectedLengths].sort());
    });

    await fc.assert(property, { numRuns: 40 });
  });
});

describe('a record in two chunks', () => {
  const olderLog = buildCompletedRoast({ rating: 1 });
  const newerLog = buildCompletedRoast({ rating: 5, updatedAt: getTimeAfterSec(1) });

  it.each([
    ['first', newerLog, olderLog],
    ['second', olderLog, newerLog],
  ])('loads only the later edit, from the %s chunk', async (_, firstLog, secondLog) => {
    const { records } = await openWithEntries({
      [FIRST_KEY]: serializeChunk([firstLog]),
      [SECOND_KEY]: serializeChunk([secondLog]),
    });

    expect(records).toEqual([newerLog]);
  });

  it('does not return after it is removed', async () => {
    const { store, database } = await openWithEntries({
      [FIRST_KEY]: serializeChunk([olderLog]),
      [SECOND_KEY]: serializeChunk([newerLog]),
    });

    await database.remove('logs', [newerLog.id]);

    expect((await openLogs(store)).records).toEqual([]);
  });
});

describe.each([
  ['is empty', ''],
  ['is truncated', '{"formatVersion":1,"records":[{"id"'],
  ['is null', 'null'],
  ['has a newer format version', '{"formatVersion":2,"records":[]}'],
  ['has no record array', '{"formatVersion":1,"records":{}}'],
  ['has a null record', '{"formatVersion":1,"records":[null]}'],
  ['has a record without a required field', serializeChunk([buildCompletedRoast({ startedAt: null })])],
  [
    "exceeds Android's value size",
    serializeChunk([buildCompletedRoast({ notes: 'x'.repeat(MAX_READABLE_VALUE_BYTES) })]),
  ],
])('a chunk that %s', (_, text) => {
  it('is reported, and the other chunks load', async () => {
    const logs = buildCompletedRoasts(2);

    const { records, hasUnreadableData } = await openWithEntries({
      [FIRST_KEY]: text,
      [SECOND_KEY]: serializeChunk(logs),
    });

    expect({ records, hasUnreadableData }).toEqual({ records: logs, hasUnreadableData: true });
  });

  it('is not overwritten', async () => {
    const { store, database } = await openWithEntries({ [FIRST_KEY]: text });

    await database.save('logs', [buildCompletedRoast()]);
    await database.remove('logs', [buildCompletedRoast().id]);

    expect([...store.entries]).toEqual([[FIRST_KEY, text]]);
  });
});

it('erases every collection and no foreign key', async () => {
  const { store, database } = await openWithEntries({ 'other-library': 'value', [FIRST_KEY]: 'corrupt' });
  await database.save('beans', [buildBean()]);

  await database.eraseAll();

  expect([...store.entries.keys()]).toEqual(['other-library']);
});
