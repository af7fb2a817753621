import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const TREE_SHAKING_VARIABLES = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

/** Runs the Expo CLI with no network access or telemetry. Throws if it exits with an error. */
export function runExpo(expoArguments: string[], variables: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    // Standard output lists every bundled picture.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function exportWebApp(exportArguments: string[]): void {
  runExpo(['export', '--platform', 'web', ...exportArguments], TREE_SHAKING_VARIABLES);
}
