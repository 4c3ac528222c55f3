import fc from 'fast-check';

import { splitBackup } from '../split-backup';

const MAX_FILE_BYTES = 100;
const writer = { joinBatches: (batches) => `{"logs":[${batches.join(',\n')}]}` };
const batchesArbitrary = fc.array(fc.string({ unit: 'binary', maxLength: 20 }), { maxLength: 30 });

it('gives one file when there are no logs', () => {
  expect(splitBackup(writer, [], MAX_FILE_BYTES)).toEqual([[]]);
});

it('gives one file when everything fits', () => {
  expect(splitBackup(writer, ['1', '2'], MAX_FILE_BYTES)).toEqual([['1', '2']]);
});

it('keeps every batch in order', () => {
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      expect(splitBackup(writer, batches, MAX_FILE_BYTES).flat()).toEqual(batches);
    }),
  );
});

it('keeps each file within the limit in UTF-8 bytes', () => {
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      const sizes = splitBackup(writer, batches, MAX_FILE_BYTES).map((part) =>
        Buffer.byteLength(writer.joinBatches(part)),
      );

      expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_FILE_BYTES);
    }),
  );
});
