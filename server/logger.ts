import { pino, type DestinationStream, type Logger } from 'pino';

const PROGRAMMING_ERROR_TYPES = [TypeError, RangeError, ReferenceError];

// Database and gateway errors quote user data in `message` and `detail`, so those are left out.
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: PROGRAMMING_ERROR_TYPES.some((type) => error instanceof type)
      ? error.message
      : undefined,
    frames: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
  };
}

/** Pass a message with every `err`: without one, pino logs the error's own message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
