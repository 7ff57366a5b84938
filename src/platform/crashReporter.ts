export interface CrashReporter {
  /** Reports the error's type and stack, never its message or properties. */
  reportError(error: unknown): void
}
