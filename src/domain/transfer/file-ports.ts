import type { Result } from '@core/result';

export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export type ShareFailure = 'writeFailed' | 'shareFailed';

/** No method rejects. */
export interface FileSharer {
  /** Writes the file to the cache and opens the system share sheet. Dismissing the sheet counts as success. */
  shareFile: (file: OutgoingFile) => Promise<Result<void, ShareFailure>>;
  /** Deletes the cached copies of exported and imported files. */
  clearCachedFiles: () => Result<void, 'writeFailed'>;
}

export interface IncomingFile {
  name: string;
  sizeBytes: number;
  /** Rejects if the file cannot be read. */
  readText: () => Promise<string>;
}

export interface FilePicker {
  /** Succeeds with no files if the user cancels. */
  pickFiles: () => Promise<Result<IncomingFile[], 'pickerFailed'>>;
}
