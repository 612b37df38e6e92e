/** A fault that the operator can fix. Its message is one sentence, safe to print. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
