import { DrizzleQueryError } from 'drizzle-orm';
import { destination as openLog, pino, type DestinationStream, type Logger } from 'pino';

/** A failed query's own message and details quote its values, which may be secrets or positions. */
function withoutValues(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return { message: String(cause) };
  return {
    message: cause.message,
    code: 'code' in cause ? cause.code : undefined,
    stack: cause.stack,
  };
}

/** On a full disk pino's own output retries for ever. This one keeps 1 MB, and drops the rest. */
function standardOutput(): DestinationStream {
  return openLog({ sync: true, maxLength: 1024 * 1024 }).on('error', () => {});
}

export function createLog(level: string, destination = standardOutput()): Logger {
  const options = {
    level,
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label: string) => ({ level: label }) },
    serializers: { err: withoutValues },
  };
  return pino(options, destination);
}
