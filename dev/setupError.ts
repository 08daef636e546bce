/** A problem with the developer's computer. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}
