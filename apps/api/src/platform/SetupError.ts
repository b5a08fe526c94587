/** A fault in how a program was set up. Its message says what to do, and is all that is shown. */
export class SetupError extends Error {
  override name = 'SetupError';
}
