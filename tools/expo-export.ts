import { execFileSync } from 'node:child_process';
import { OFFLINE_ENVIRONMENT } from '../dev/backend/backend-environment';

/** Runs `expo export` for the project in `projectDirectory`, without network access. */
export function runExpoExport(projectDirectory: string, exportArguments: readonly string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    // Standard output is a listing of every asset.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
