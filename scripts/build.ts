import path from 'node:path';

import { canCompileBytecode, exportBundles } from './build/export-bundles';
import { readAssetFileNames, readBundles } from './build/read-export';
import { findFontErrors, findSizeErrors, findSourceErrors, MAX_BUNDLE_BYTES } from './build/release-checks';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

exportBundles(PROJECT_DIRECTORY, OUTPUT_DIRECTORY);

const bundles = readBundles(OUTPUT_DIRECTORY);
const bundleFormat = canCompileBytecode ? 'Hermes bytecode' : 'minified JavaScript (hermesc does not run on this CPU)';
for (const { platform, sizeBytes } of bundles) {
  console.log(`${platform}: ${sizeBytes} of ${MAX_BUNDLE_BYTES} bytes, ${bundleFormat}`);
}

const errors = [
  ...bundles.flatMap(findSizeErrors),
  ...bundles.flatMap(findSourceErrors),
  ...findFontErrors(readAssetFileNames(OUTPUT_DIRECTORY)),
];
for (const error of errors) console.error(error);
if (errors.length > 0) process.exitCode = 1;
