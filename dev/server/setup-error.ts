/** A problem with the developer's environment. The message is one line that says what to do. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
