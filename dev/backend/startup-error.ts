/** A failure that the developer can fix from its message alone, so scripts print it without a stack trace. */
export class StartupError extends Error {}
