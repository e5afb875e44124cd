import { runScript } from '../../dev/scripts/run-script';
import { buildFunctions } from '../../functions/build-functions';
import { findDevelopmentContent } from './find-development-content';
import { buildPhoneBundles, readBundle } from './phone-bundles';

runScript(async () => {
  for (const bundle of [...buildPhoneBundles(), readBundle('functions', await buildFunctions())]) {
    const developmentContent = findDevelopmentContent(bundle);
    if (developmentContent.length > 0) {
      throw new Error(`The ${bundle.name} bundle holds development content: ${developmentContent.join(', ')}`);
    }
    console.log(`${bundle.name}: ${bundle.content.length} bytes, ${bundle.sourcePaths.length} source files`);
  }
  return 0;
});
