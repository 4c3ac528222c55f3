import type { Bundle } from './read-export';

export const MAX_BUNDLE_BYTES = 4_250_000;

const ENTRY_PATH = '/index.ts';
const NON_PRODUCTION_DIRECTORIES = ['/dev/', '/test/'];
const FONT_EXTENSION_PATTERN = /\.(ttf|otf|woff2?)$/;
const ALLOWED_FONT_FILE_NAMES = [
  'Ionicons.ttf',
  'PlusJakartaSans_500Medium.ttf',
  'PlusJakartaSans_600SemiBold.ttf',
  'PlusJakartaSans_700Bold.ttf',
  'PlusJakartaSans_800ExtraBold.ttf',
];

export function findSizeErrors({ platform, sizeBytes }: Bundle): string[] {
  if (sizeBytes <= MAX_BUNDLE_BYTES) return [];
  return [`${platform} bundle is too large: expected at most ${MAX_BUNDLE_BYTES} bytes, received ${sizeBytes}`];
}

export function findSourceErrors({ platform, sourcePaths }: Bundle): string[] {
  // Without this guard, a change in the format of source paths would make the directory check pass vacuously.
  if (!sourcePaths.includes(ENTRY_PATH)) return [`${platform} source map does not list the entry ${ENTRY_PATH}`];

  return sourcePaths
    .filter((sourcePath) => NON_PRODUCTION_DIRECTORIES.some((directory) => sourcePath.startsWith(directory)))
    .map((sourcePath) => `${platform} bundle contains the non-production file ${sourcePath}`);
}

export function findFontErrors(assetFileNames: string[]): string[] {
  return assetFileNames
    .filter((fileName) => FONT_EXTENSION_PATTERN.test(fileName) && !ALLOWED_FONT_FILE_NAMES.includes(fileName))
    .map((fileName) => `Export contains the unexpected font ${fileName}`);
}
