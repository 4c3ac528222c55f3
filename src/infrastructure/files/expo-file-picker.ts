import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { fail, succeed } from '@core/result';
import type { FilePicker, IncomingFile } from '@domain/transfer/file-ports';

function toIncomingFile({ name, uri, size }: DocumentPickerAsset): IncomingFile {
  const file = new File(uri);
  return { name, sizeBytes: size ?? file.size, readText: () => file.text() };
}

export const expoFilePicker: FilePicker = {
  pickFiles: async () => {
    try {
      // `.alog` has no registered MIME type, so every type is offered and files are recognized by content.
      const { assets } = await getDocumentAsync({ multiple: true, type: '*/*' });
      return succeed((assets ?? []).map(toIncomingFile));
    } catch {
      return fail('pickerFailed');
    }
  },
};
