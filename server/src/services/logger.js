import pino from 'pino';

/** Leaves the message out: a failed query's holds its parameters, notes included. */
function describeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause:
      error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

export const createLogger = ({ level = 'info', destination } = {}) =>
  pino({ level, serializers: { err: describeError } }, destination);
