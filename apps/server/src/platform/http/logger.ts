import { pino } from 'pino';

/** Only these parts of an error are logged: the rest, such as a database's `detail`, can hold members' data. */
const describeError = (error: Error & { code?: string }): object => ({
  code: error.code,
  stack: error.stack,
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

export const createLogger = (level: string) => pino({ level, serializers: { err: describeError } });
