import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export interface Bundle {
  platform: string;
  sizeBytes: number;
  /** From the source map: relative to the project root, with a leading slash. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

type AssetMap = Record<string, { name: string; type: string }>;

export function readBundles(outputDirectory: string): Bundle[] {
  const metadata = readJson(path.join(outputDirectory, 'metadata.json')) as ExportMetadata;
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle }]) => {
    const bundlePath = path.join(outputDirectory, bundle);
    const sourceMap = readJson(`${bundlePath}.map`) as { sources: string[] };
    return { platform, sizeBytes: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
  });
}

export function readAssetFileNames(outputDirectory: string): string[] {
  const assetMap = readJson(path.join(outputDirectory, 'assetmap.json')) as AssetMap;
  return Object.values(assetMap).map((asset) => `${asset.name}.${asset.type}`);
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
