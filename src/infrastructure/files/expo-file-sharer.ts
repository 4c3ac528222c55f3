import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fail, succeed } from '@core/result';
import type { FileSharer, OutgoingFile } from '@domain/transfer/file-ports';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file here. */
const PICKED_FILE_DIRECTORY_NAME = 'DocumentPicker';

const UNIFORM_TYPE_IDS: Record<OutgoingFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Returns the URI of the written file, or null if it could not be written. */
function writeExportFile({ name, text }: OutgoingFile): string | null {
  try {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file.uri;
  } catch {
    return null;
  }
}

export const expoFileSharer: FileSharer = {
  shareFile: async (file) => {
    const uri = writeExportFile(file);
    if (uri === null) return fail('writeFailed');
    return shareAsync(uri, { mimeType: file.mimeType, UTI: UNIFORM_TYPE_IDS[file.mimeType] }).then(
      () => succeed(undefined),
      () => fail('shareFailed'),
    );
  },
  clearCachedFiles: () => {
    try {
      [EXPORT_DIRECTORY_NAME, PICKED_FILE_DIRECTORY_NAME].forEach(deleteCacheDirectory);
      return succeed(undefined);
    } catch {
      return fail('writeFailed');
    }
  },
};
