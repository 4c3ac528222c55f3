import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { fail, succeed } from '@core/result';

import { expoFilePicker } from '../expo-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickFile(assetFields) {
  const cachedCopy = new File(Paths.cache, 'copy');
  cachedCopy.create({ overwrite: true });
  cachedCopy.write('text');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'roast.alog', uri: cachedCopy.uri, ...assetFields }],
  });
  const { value: files } = await expoFilePicker.pickFiles();
  return files[0];
}

it('offers several files of any type', async () => {
  await pickFile({ size: 4 });

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ multiple: true, type: '*/*' });
});

it("returns the file's original name and its text", async () => {
  const file = await pickFile({ size: 4 });

  expect([file.name, await file.readText()]).toEqual(['roast.alog', 'text']);
});

it('measures a file whose size the picker omits', async () => {
  expect((await pickFile({})).sizeBytes).toBe(4);
});

it('returns no files if the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFilePicker.pickFiles()).toEqual(succeed([]));
});

it('reports a native error', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Different document picking in progress'));

  expect(await expoFilePicker.pickFiles()).toEqual(fail('pickerFailed'));
});
