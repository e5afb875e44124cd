import { buildFunctions } from './build-functions';

// `firebase deploy` runs this file. A rejection exits with a non-zero code, which cancels the deploy.
void buildFunctions();
