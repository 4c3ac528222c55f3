import { execFileSync } from 'node:child_process';

/** The hermes-compiler package has no binary for Linux on Arm. */
export const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production entry for Android and iOS, replacing the content of `outputDirectory`. */
export function exportBundles(projectDirectory: string, outputDirectory: string): void {
  const exportArguments = [
    ...['--platform', 'android', '--platform', 'ios'],
    ...['--source-maps', 'external'],
    ...['--output-dir', outputDirectory],
    // The asset map is the only output that has the assets' file names.
    '--dump-assetmap',
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}
