import { createLogNames, type LogNames } from '@domain/logs/log-names';
import { BUILT_IN_PROFILES } from '@domain/profiles/roast-profile';
import type { Catalog } from '@domain/transfer/file-formats';

/** Built-in profiles keep their English names, so a file is the same in every app language. */
export function createExportNames({ beans, profiles }: Catalog): LogNames {
  return createLogNames(beans, [...BUILT_IN_PROFILES, ...profiles]);
}
