import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { PROJECT_DIRECTORY } from '../../dev/backend/project-paths';
import { runExpoExport } from '../expo-export';

const PLATFORMS = ['ios', 'android'];

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

export interface Bundle {
  readonly name: string;
  readonly content: Buffer;
  readonly sourcePaths: readonly string[];
}

/** Writes the production Hermes bundles and their source maps to `dist/`. */
export function buildPhoneBundles(): Bundle[] {
  runExpoExport(PROJECT_DIRECTORY, ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])]);
  return PLATFORMS.map((platform) => {
    const directory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) throw new Error(`${directory} holds no Hermes bundle`);
    return readBundle(platform, path.join(directory, fileName));
  });
}

export function readBundle(name: string, bundlePath: string): Bundle {
  const { sources } = v.parse(sourceMapSchema, JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  return { name, content: readFileSync(bundlePath), sourcePaths: sources };
}
