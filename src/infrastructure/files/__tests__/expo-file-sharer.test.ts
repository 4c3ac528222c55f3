import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fail, succeed } from '@core/result';

import { expoFileSharer } from '../expo-file-sharer';

// jest-expo supplies the in-memory file system that expo-file-system ships.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'roasts.csv', mimeType: 'text/csv', text: 'Bean\r\nNariño\r\n' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function createCachedFile(...pathSegments) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

beforeEach(() => {
  shareAsync.mockReset().mockResolvedValue(undefined);
});

describe('shareFile', () => {
  it('shares a file with the given name and text', async () => {
    expect(await expoFileSharer.shareFile(CSV_FILE)).toEqual(succeed(undefined));
    expect(getSharedFile().name).toBe('roasts.csv');
    expect(await getSharedFile().text()).toBe(CSV_FILE.text);
  });

  it.each([
    ['text/csv', 'public.comma-separated-values-text'],
    ['application/json', 'public.json'],
  ])('declares %s as %s for iOS', async (mimeType, UTI) => {
    await expoFileSharer.shareFile({ ...CSV_FILE, mimeType });

    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType, UTI });
  });

  it('overwrites an earlier export of the same name', async () => {
    await expoFileSharer.shareFile(CSV_FILE);

    await expoFileSharer.shareFile({ ...CSV_FILE, text: 'Bean' });

    expect(await getSharedFile().text()).toBe('Bean');
  });

  it('opens no share sheet if the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('Disk is full');
    });

    expect(await expoFileSharer.shareFile(CSV_FILE)).toEqual(fail('writeFailed'));
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('reports a share sheet that fails to open', async () => {
    shareAsync.mockRejectedValue(new Error('Another share request is in progress'));

    expect(await expoFileSharer.shareFile(CSV_FILE)).toEqual(fail('shareFailed'));
  });
});

describe('clearCachedFiles', () => {
  it('deletes exported and picked files, and nothing else', async () => {
    await expoFileSharer.shareFile(CSV_FILE);
    const files = [getSharedFile(), createCachedFile('DocumentPicker', 'roast.alog'), createCachedFile('font.ttf')];

    expoFileSharer.clearCachedFiles();

    expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
  });

  it('succeeds with nothing to delete', () => {
    expoFileSharer.clearCachedFiles();

    expect(expoFileSharer.clearCachedFiles()).toEqual(succeed(undefined));
  });

  it('reports a failed deletion', async () => {
    await expoFileSharer.shareFile(CSV_FILE);
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Permission denied');
    });

    expect(expoFileSharer.clearCachedFiles()).toEqual(fail('writeFailed'));
  });
});
