import { FUNCTIONS_REGION } from '@core/functions-region';

/** The options of every function. `maxInstances` bounds the cost of a traffic spike. */
export const FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 } as const;
