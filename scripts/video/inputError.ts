/** An unusable argument, file or environment. Its message is one line for the user. */
export class InputError extends Error {}
