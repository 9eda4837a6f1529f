/** A failure to start, with a `message` that names the setting to check and ends with the cause. */
export class StartupError extends Error {
  constructor(message: string, cause: NodeJS.ErrnoException) {
    // A refused connection to a host with several addresses has a code and an empty message.
    super(`${message} Cause: ${cause.message || cause.code}`, { cause });
  }
}
