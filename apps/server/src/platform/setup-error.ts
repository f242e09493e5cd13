/** A problem that whoever ran the command can fix. It is printed as its message alone. */
export class SetupError extends Error {}
