// Expo transpiles only the config file itself, so importing another TypeScript file needs the loader.
import 'tsx/cjs';

export { default } from '../app.config';
