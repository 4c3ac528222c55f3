/** The value of a backup's `format` field, by which the file is recognized. */
export const BACKUP_FORMAT = 'roastcast-backup';
export const BACKUP_FORMAT_VERSION = 1;
