/** A reason not to start that the operator can mend. Its message is all that they are shown. */
export class SetupError extends Error {}
