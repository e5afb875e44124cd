import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const requireModule = createRequire(__filename);

/** Loads the TypeScript files of `directory` that `names` lists without the extension, or all of them if it is empty. */
export function loadModules<Module>(directory: string, names: readonly string[]): Module[] {
  const availableNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
  return (names.length > 0 ? names : availableNames).map((name) => {
    if (!availableNames.includes(name)) {
      throw new RangeError(`name must be one of ${availableNames.join(', ')}, received ${name}`);
    }
    return requireModule(path.join(directory, name)) as Module;
  });
}
