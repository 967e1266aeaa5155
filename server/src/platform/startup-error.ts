/** A reason why a command cannot run that the operator can act on. Its message is all they need to see. */
export class StartupError extends Error {}
