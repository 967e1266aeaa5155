/** A reason not to start that the operator can act on. Its message is all they need to see. */
export class StartupError extends Error {}
