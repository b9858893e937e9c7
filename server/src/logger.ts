import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Omits every other field, because PostgreSQL errors carry row values in theirs. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
