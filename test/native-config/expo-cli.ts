import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function runJsonCommand(scriptPath, commandArguments) {
  const output = execFileSync(process.execPath, [require.resolve(scriptPath), ...commandArguments, '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Returns the app config, with the native files that its plugins generate in `_internal.modResults`. */
export function introspectConfig() {
  return runJsonCommand('expo/bin/cli', ['config', '--type', 'introspect']);
}

/** Returns the Expo modules that autolinking resolves for `platform`, `apple` or `android`. */
export function resolveExpoModules(platform) {
  return runJsonCommand('expo/bin/autolinking', ['resolve', '--platform', platform]).modules;
}
