import { getDocumentAsync } from 'expo-document-picker';

import { succeed } from '@core/result';
import type { FilePicker, FileSharer } from '@domain/transfer/file-ports';

/** Downloads the file in place of the share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile: ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve(succeed(undefined));
  },
  // A download leaves no cached copy.
  clearCachedFiles: () => succeed(undefined),
};

export const browserFilePicker: FilePicker = {
  pickFiles: async () => {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    const files = (assets ?? []).flatMap(({ file }) => file ?? []);
    return succeed(files.map((file) => ({ name: file.name, sizeBytes: file.size, readText: () => file.text() })));
  },
};
