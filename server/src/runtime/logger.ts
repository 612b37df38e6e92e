export type Logger = {
  info(message: string): void;
  error(message: string, error?: unknown): void;
};

type ErrorDetails = NodeJS.ErrnoException & {constraint?: unknown};

export function getRootCause(error: unknown): ErrorDetails | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return getRootCause(error.cause) ?? error;
}

/** Omits error.message: drivers quote parameters and addresses in it. */
function describeError(error: unknown) {
  const cause = getRootCause(error);
  if (!cause) {
    return undefined;
  }
  const messageLineCount = cause.message.split('\n').length;
  return {
    name: cause.name,
    code: cause.code,
    constraint: cause.constraint,
    frames: cause.stack
      ?.split('\n')
      .slice(messageLineCount)
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

/** message must hold nothing of a user's: no address, id or text. */
export function createLogger(writeLine: (line: string) => void): Logger {
  const writeEntry = (entry: object) => writeLine(JSON.stringify(entry));
  return {
    info: message => writeEntry({level: 'info', message}),
    error: (message, error) =>
      writeEntry({level: 'error', message, error: describeError(error)}),
  };
}
